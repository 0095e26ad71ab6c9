import { Badge, Tooltip } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCloudOfflineOutline, IoEllipse, IoEllipseOutline } from 'react-icons/io5';

import { useLiveUpdates } from './useLiveUpdates';

const APPEARANCES = {
  connecting: { color: 'neutral', icon: <IoEllipseOutline size={8} aria-hidden /> },
  live: { color: 'success', icon: <IoEllipse size={8} aria-hidden /> },
  disconnected: { color: 'warning', icon: <IoCloudOfflineOutline size={15} aria-hidden /> },
};

/** Keeps the page's queries current while it is mounted, and shows whether that works. */
export function LiveBadge(): ReactNode {
  const { t } = useTranslation('live');
  const status = useLiveUpdates();
  const { color, icon } = APPEARANCES[status];
  return (
    <Tooltip
      label={t(`${status}.description`)}
      events={{ hover: true, focus: true, touch: true }}
      position="bottom-end"
      maw={280}
      multiline
    >
      <Badge role="status" tabIndex={0} color={color} leftSection={icon} size="lg" h={28} fz={13}>
        {t(`${status}.label`)}
      </Badge>
    </Tooltip>
  );
}
