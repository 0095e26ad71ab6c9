import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SessionWithTotals } from '../../services/database/sessions';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { PrimaryGradient } from '../common/PrimaryGradient';
import { Text } from '../common/Text';
import { useFormatters } from '../common/useFormatters';
import { useIsCompact } from '../common/useIsCompact';
import { useSessionLabels } from '../common/useSessionLabels';
import { useResumeSession } from './useResumeSession';

export function OpenSessionCard({ session }: { session: SessionWithTotals }): ReactNode {
  const { t } = useTranslation('sessions');
  const { formatDay } = useFormatters();
  const { getTitle, formatTotals } = useSessionLabels();
  const isCompact = useIsCompact();
  const { resumeSession, resumeDialog } = useResumeSession();
  return (
    <>
      <Card
        variant="inverse"
        className={clsx('flex-row items-center gap-3', isCompact ? 'px-4 py-2' : 'px-5 py-4')}
        onPress={() => resumeSession(session)}
      >
        <View className="flex-1">
          <Text size="secondary" weight="medium" color="primaryLight">
            {t('openSession')} · {formatDay(session.date)}
          </Text>
          <Text weight="bold" color="textInverse" numberOfLines={2}>
            {getTitle(session)}
          </Text>
          <Text size="secondary" color="textInverseMuted">
            {formatTotals(session, session.unit)}
          </Text>
        </View>
        <View className="h-12 w-12 items-center justify-center overflow-hidden rounded-control pl-0.5">
          <PrimaryGradient />
          <Icon name="play" size={20} />
        </View>
      </Card>
      {resumeDialog}
    </>
  );
}
