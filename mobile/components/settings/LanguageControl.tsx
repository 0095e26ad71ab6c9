import { languageNames, languages } from '@yieldband/shared/formatting';
import type { ReactNode } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { updateSettings } from '../../store/settings-thunks';
import { SegmentedControl } from '../common/SegmentedControl';
import { useLanguage } from './useLanguage';

const OPTIONS = languages.map((language) => ({ value: language, label: languageNames[language] }));

export function LanguageControl({ onChange }: { onChange?: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <SegmentedControl
      options={OPTIONS}
      value={useLanguage()}
      onChange={(language) => {
        void dispatch(updateSettings({ language }));
        onChange?.();
      }}
    />
  );
}
