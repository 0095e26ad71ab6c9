import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { Badge, type BadgeProps } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { Text } from '../common/Text';
import { useFormatters } from '../common/useFormatters';
import { useIsCompact } from '../common/useIsCompact';
import { useSyncSummary } from '../sync/useSyncSummary';

interface TileProps {
  label: string;
  icon: IconName;
  route: 'SyncCenter' | 'ScalePairing' | 'TagLink' | 'History';
  badge?: BadgeProps;
}

export function HomeTiles(): ReactNode {
  const { t } = useTranslation('sessions');
  const { formatCount } = useFormatters();
  const canLinkTags = useAppSelector((state) => state.auth.supervisor?.canLinkTags);
  const { pendingCount, refusedCount } = useSyncSummary();
  const isCompact = useIsCompact();

  const getSyncBadge = (): BadgeProps | undefined => {
    if (refusedCount > 0)
      return { tone: 'danger', icon: 'alert', label: formatCount(refusedCount) };
    return pendingCount > 0 ? { tone: 'warning', label: formatCount(pendingCount) } : undefined;
  };

  return (
    <View className={clsx('flex-row gap-2', !isCompact && 'pt-2')}>
      <Tile label={t('tiles.sync')} icon="sync-outline" route="SyncCenter" badge={getSyncBadge()} />
      <Tile label={t('tiles.scale')} icon="scale-outline" route="ScalePairing" />
      {canLinkTags && <Tile label={t('tiles.tags')} icon="pricetag-outline" route="TagLink" />}
      <Tile label={t('tiles.history')} icon="time-outline" route="History" />
    </View>
  );
}

function Tile({ label, icon, route, badge }: TileProps): ReactNode {
  const navigation = useNavigation();
  // A short screen needs the height for the Start button.
  const isCompact = useIsCompact();
  return (
    <Card
      className={clsx('flex-1 items-center', isCompact ? 'py-1' : 'gap-1 py-3')}
      onPress={() => navigation.navigate(route)}
    >
      {isCompact ? (
        <Icon name={icon} size={22} color="success" />
      ) : (
        <IconCircle icon={icon} tone="success" />
      )}
      <Text size="secondary" weight="semibold" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
      {badge && <Badge {...badge} size="small" className="absolute -right-1 -top-2" />}
    </Card>
  );
}
