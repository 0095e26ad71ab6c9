import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isOnClock, type CrewMember } from '../../domain/crew-clock';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { useFormatters } from '../common/useFormatters';
import { STATUS_APPEARANCES } from './appearance';

const STATUSES = ['working', 'resting', 'eating'] as const;

export function CrewSummary({ crew }: { crew: CrewMember[] }): ReactNode {
  const { t } = useTranslation('crewClock');
  const { formatCount } = useFormatters();
  return (
    <Card variant="inverse" className="min-h-20 flex-row items-center gap-2 px-5 py-3">
      <View className="flex-1">
        <Text size="secondary" color="textInverseMuted" numberOfLines={1}>
          {t('onClock')}
        </Text>
        <Text size="total" weight="bold" color="textInverse" isTabular>
          {formatCount(crew.filter(isOnClock).length)}
        </Text>
      </View>
      <View className="items-end gap-1">
        {STATUSES.map((status) => {
          const count = crew.filter((member) => member.status === status).length;
          const label = t(`counts.${status}`, { count });
          return count > 0 && <Badge key={status} {...STATUS_APPEARANCES[status]} label={label} />;
        })}
      </View>
    </Card>
  );
}
