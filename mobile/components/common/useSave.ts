import { useTranslation } from 'react-i18next';

import { showToast } from './toast';

/** Returns the `code` of a rejected mutation or thunk. */
function getErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}

/** Returns a function that says why a mutation or thunk was rejected, and what to do about it. */
export function useSaveErrorText(): (error: unknown) => { title: string; message: string } {
  const { t } = useTranslation();
  return (error) => {
    const messages: Record<string, string> = t('saveError.causes', { returnObjects: true });
    const message = messages[getErrorCode(error)] ?? t('saveError.message');
    return { title: t('saveError.title'), message };
  };
}

/** Returns a function that runs `save`, and shows a toast and calls `onError` if it rejects. */
export function useSave(onError?: () => void): (save: () => Promise<void>) => Promise<void> {
  const getSaveErrorText = useSaveErrorText();
  return async (save) => {
    try {
      await save();
    } catch (error) {
      showToast({ tone: 'danger', ...getSaveErrorText(error) });
      onError?.();
    }
  };
}
