import { useTranslation } from 'react-i18next';

/** Returns a function that says what a server error code means and what to do about it. */
export function useRefusalMessage(): (code: string | null) => string {
  const { t } = useTranslation('sync');
  const messages: Record<string, string> = t('refusals', { returnObjects: true });
  return (code) => messages[code ?? ''] ?? t('otherRefusal', { code });
}
