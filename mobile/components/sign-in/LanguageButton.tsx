import { languageNames } from '@yieldband/shared/formatting';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { LanguageControl } from '../settings/LanguageControl';
import { useLanguage } from '../settings/useLanguage';

export function LanguageButton(): ReactNode {
  const { t } = useTranslation('settings');
  const language = useLanguage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  return (
    <>
      <Button
        label={languageNames[language]}
        icon="language"
        variant="muted"
        size="small"
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={t('language')} onClose={closeSheet}>
        <LanguageControl onChange={closeSheet} />
      </Sheet>
    </>
  );
}
