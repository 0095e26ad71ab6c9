import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createFormatters, FormattersContext } from '../components/common/useFormatters';
import { useServices } from '../components/common/useServices';
import { useLanguage } from '../components/settings/useLanguage';
import { createI18n, selectLocale } from '../i18n/i18n';

export function LocaleProvider({ children }: { children: ReactNode }): ReactNode {
  const { system } = useServices();
  const language = useLanguage();
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatters = useMemo(() => {
    const locale = selectLocale(language, system.getPreferredLanguages());
    return createFormatters(locale, i18n.t, system.getTime);
  }, [i18n, language, system]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
