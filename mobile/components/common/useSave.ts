import { useTranslation } from 'react-i18next';

import { showToast } from './toast';

/** Returns the `code` of a rejected mutation or thunk. */
function getErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}

/** Returns a function that says what to do about a rejected mutation or thunk. */
export function useSaveErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    const messages: Record<string, string> = t('saveError.rules', { returnObjects: true });
    return messages[getErrorCode(error)] ?? t('saveError.message');
  };
}

/** Returns a function that runs `save`, and shows a toast and calls `onError` if it rejects. */
export function useSave(onError?: () => void): (save: () => Promise<void>) => Promise<void> {
  const { t } = useTranslation();
  const getMessage = useSaveErrorMessage();
  return async (save) => {
    try {
      await save();
    } catch (error) {
      showToast({ tone: 'danger', title: t('saveError.title'), message: getMessage(error) });
      onError?.();
    }
  };
}
