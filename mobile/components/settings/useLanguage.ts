import type { Language } from '@yieldband/shared/formatting';

import { selectLanguage } from '../../i18n/i18n';
import { useAppSelector } from '../../store/hooks';
import { useServices } from '../common/useServices';

/** Returns the language chosen in the app, or else the phone's. */
export function useLanguage(): Language {
  const { system } = useServices();
  const chosenLanguage = useAppSelector((state) => state.settings.language);
  return chosenLanguage ?? selectLanguage(system.getPreferredLanguages());
}
