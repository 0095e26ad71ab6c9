import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SessionWithTotals } from '../../services/database/sessions';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { useSessionLabels } from '../common/useSessionLabels';
import { Quantity } from '../entries/Quantity';

interface HistoryRowProps {
  session: SessionWithTotals;
  onPress: () => void;
}

export function HistoryRow({ session, onPress }: HistoryRowProps): ReactNode {
  const { t } = useTranslation(['sessions', 'common']);
  const { getCrewName } = useSessionLabels();
  const isOpen = session.status === 'open';
  return (
    <View className="py-1">
      <Card className="flex-row items-center gap-3 px-4 py-3" onPress={onPress}>
        <View className="flex-1">
          <Text weight="semibold">{session.task.name}</Text>
          <Text size="secondary" color="textMuted">
            {session.field.name}
          </Text>
          <Text size="secondary" color="textMuted">
            {getCrewName(session)} · {t('common:entryCount', { count: session.entryCount })}
          </Text>
        </View>
        <View className="items-end gap-1">
          <Quantity quantity={session.quantity} unit={session.unit} />
          <Badge
            size="small"
            tone={isOpen ? 'success' : 'neutral'}
            icon={isOpen ? 'play' : 'lock-closed-outline'}
            label={t(`history.${session.status}`)}
          />
        </View>
      </Card>
    </View>
  );
}
