import { useTranslation } from 'react-i18next';

import { isInShiftOf } from '../../domain/crew-clock';
import type { SessionDetails } from '../../domain/records';
import { useListEntriesInfiniteQuery } from '../../store/api/entries';
import { useAppSelector } from '../../store/hooks';
import { useFormatters } from '../common/useFormatters';
import { useCrewClock } from '../crew-clock/useCrewClock';

// Longer than a meal break, and shorter than the gap between two shifts.
const MAXIMUM_IDLE_MILLISECONDS = 2 * 60 * 60 * 1000;

export interface DateQuestionProps {
  session: SessionDetails;
  onContinue: () => void;
  onStartToday: () => void;
}

interface Answer {
  label: string;
  onPress: () => void;
}

interface DateQuestion {
  title: string;
  message: string;
  recommendedAnswer: Answer;
  otherAnswer: Answer;
}

/**
 * Asks whether a `session` that is not dated today continues. A night shift's yield must keep the
 * date of its hours, or the hourly minimum is tested against only a part of it. Returns null while
 * loading, so that the answers never change order on the screen.
 */
export function useDateQuestion({
  session,
  onContinue,
  onStartToday,
}: DateQuestionProps): DateQuestion | null {
  const { t } = useTranslation('sessions');
  const { formatDate, formatLongDate, formatTime } = useFormatters();
  const now = useAppSelector((state) => state.auth.lifetime?.observedAt ?? Infinity);
  const crewQuery = useCrewClock();
  const entriesQuery = useListEntriesInfiniteQuery({ sessionId: session.id });
  if ([crewQuery, entriesQuery].some(({ data, isError }) => !data && !isError)) return null;

  const lastUsedAt = entriesQuery.data?.pages[0]?.items[0]?.capturedAt ?? session.createdAt;
  const getReason = () => {
    if (crewQuery.data?.crew.some((member) => isInShiftOf(member, session.date))) return 'onClock';
    return now - Date.parse(lastUsedAt) <= MAXIMUM_IDLE_MILLISECONDS ? 'inUse' : 'idle';
  };
  const reason = getReason();
  const continueAnswer = {
    label: t('resume.continue', { date: formatDate(session.date) }),
    onPress: onContinue,
  };
  const startTodayAnswer = { label: t('resume.startToday'), onPress: onStartToday };

  return {
    title: t('resume.title'),
    message: t(`resume.reasons.${reason}`, {
      date: formatLongDate(session.date),
      time: formatTime(lastUsedAt),
    }),
    recommendedAnswer: reason === 'idle' ? startTodayAnswer : continueAnswer,
    otherAnswer: reason === 'idle' ? continueAnswer : startTodayAnswer,
  };
}
