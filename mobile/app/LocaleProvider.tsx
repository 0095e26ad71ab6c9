import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createFormatters, FormattersContext } from '../components/common/useFormatters';
import { useServices } from '../components/common/useServices';
import { useLanguage } from '../components/settings/useLanguage';
import { getLocalDate } from '../domain/dates';
import { createI18n, selectLocale } from '../i18n/i18n';
import { useAppSelector } from '../store/hooks';

export function LocaleProvider({ children }: { children: ReactNode }): ReactNode {
  const { system } = useServices();
  const language = useLanguage();
  const i18n = useMemo(() => createI18n(language), [language]);
  // New formatters at midnight re-render every "Today" on the screen.
  const today = useAppSelector(({ auth }) =>
    getLocalDate(auth.lifetime?.observedAt ?? system.getTime()),
  );
  const formatters = useMemo(() => {
    const locale = selectLocale(language, system.getPreferredLanguages());
    return createFormatters(locale, i18n.t, today);
  }, [i18n, language, system, today]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
