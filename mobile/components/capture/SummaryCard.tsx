import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SessionDetails } from '../../domain/records';
import { useGetSessionTotalsQuery } from '../../store/api/sessions';
import { useAppSelector } from '../../store/hooks';
import { selectScaleStatus } from '../../store/scale-slice';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { useFormatters } from '../common/useFormatters';
import { useIsCompact } from '../common/useIsCompact';
import { useSyncSummary } from '../sync/useSyncSummary';
import { Figure } from './Figure';

// A longer total would run into the badges at the largest size.
const LARGE_TOTAL_MAXIMUM_LENGTH = 6;

function SyncBadge(): ReactNode {
  const { t } = useTranslation('capture');
  const { pendingCount, refusedCount } = useSyncSummary();
  const isConnected = useAppSelector((state) => state.sync.isConnected);

  if (refusedCount > 0) {
    const label = t('summary.refused', { count: refusedCount });
    return <Badge size="small" tone="danger" icon="alert-circle" label={label} />;
  }
  if (pendingCount > 0) {
    const icon = isConnected ? 'cloud-upload-outline' : 'cloud-offline-outline';
    const label = t('summary.pending', { count: pendingCount });
    return <Badge size="small" tone="inverse" icon={icon} label={label} />;
  }
  return (
    <Badge
      size="small"
      tone="inverse"
      icon="cloud-done-outline"
      iconColor="primaryLight"
      label={t('summary.synced')}
    />
  );
}

function ScaleBadge(): ReactNode {
  const { t } = useTranslation('scale');
  const status = useAppSelector(selectScaleStatus);
  return (
    <Badge
      size="small"
      tone="inverse"
      icon="scale-outline"
      iconColor={status === 'connected' ? 'primaryLight' : undefined}
      label={t(`status.${status}`)}
    />
  );
}

export function SummaryCard({ session }: { session: SessionDetails }): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const isCompact = useIsCompact();
  const { data: totals } = useGetSessionTotalsQuery(session.id);
  const total = formatQuantity(totals?.quantity ?? '0', session.unit.decimals);
  const isLarge = !isCompact && total.length <= LARGE_TOTAL_MAXIMUM_LENGTH;

  return (
    <Card
      variant="inverse"
      className={clsx('flex-row items-center gap-2 px-4', isCompact ? 'h-[68px]' : 'h-24')}
    >
      <View className={clsx('flex-1', !totals && 'opacity-0')}>
        <Text size="secondary" color="textInverseMuted" numberOfLines={1}>
          {t('entryCount', { count: totals?.entryCount ?? 0 })}
        </Text>
        <Figure
          value={total}
          unitName={session.unit.name}
          size={isLarge ? 'total' : 'headline'}
          color="textInverse"
          unitColor="primaryLight"
        />
      </View>
      <View className={clsx('max-w-[50%] items-end', isCompact ? 'gap-1' : 'gap-2')}>
        <SyncBadge />
        <ScaleBadge />
      </View>
    </Card>
  );
}
