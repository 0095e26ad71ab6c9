import { useForceUpdate, useInterval } from '@mantine/hooks';
import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from './useFormat';

dayjs.extend(relativeTime);

const UPDATE_INTERVAL_MS = 30_000;

/** Shows a past `timestamp` as "5 minutes ago", and its exact time on hover. */
export function RelativeTime({ timestamp }: { timestamp: string }): ReactNode {
  const { i18n } = useTranslation();
  const format = useFormat();
  useInterval(useForceUpdate(), UPDATE_INTERVAL_MS, { autoInvoke: true });
  // With a browser clock that runs behind the server's, a recent timestamp lies in the future.
  const time = dayjs(timestamp).isAfter() ? dayjs() : dayjs(timestamp);
  return (
    <time dateTime={timestamp} title={format.dateTime(timestamp)}>
      {time.locale(i18n.language).fromNow()}
    </time>
  );
}
