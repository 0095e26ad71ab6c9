import { useTranslation } from 'react-i18next';

import { isInShiftOf } from '../../domain/crew-clock';
import { useGetCrewClockQuery } from '../../store/api/crew-clock';
import { useFormatters } from '../common/useFormatters';

/**
 * Explains what continuing a session of the past `date` means. A night shift's yield must keep the
 * date of its hours, or the hourly minimum is tested against only a part of it.
 */
export function useResumeMessage(date: string | undefined): string {
  const { t } = useTranslation('sessions');
  const { formatDate } = useFormatters();
  const { data } = useGetCrewClockQuery(undefined, {
    skip: date === undefined,
    refetchOnMountOrArgChange: true,
  });
  if (date === undefined) return '';
  const isNightShift = data?.crew.some((member) => isInShiftOf(member, date));
  return t(isNightShift ? 'resume.nightShift' : 'resume.message', { date: formatDate(date) });
}
