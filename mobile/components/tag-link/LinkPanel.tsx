import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TagKind, WorkerDetails } from '../../domain/records';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { useWorkerDescription } from '../common/useWorkerDescription';
import { CardScanner } from '../tags/CardScanner';
import { ReaderRings } from '../tags/ReaderRings';
import type { WristbandReader } from '../tags/useWristbandReader';

const LONG_NAME_LENGTH = 28;

interface LinkPanelProps {
  kind: TagKind;
  worker: WorkerDetails;
  wristband: WristbandReader;
  onScan: (value: string) => void;
}

function WristbandPrompt({ wristband }: { wristband: WristbandReader }): ReactNode {
  const { t } = useTranslation(['tagLink', 'capture']);
  return (
    <View className="flex-1 items-center justify-center gap-2">
      <ReaderRings kind="nfc" />
      {wristband.mode === 'continuous' ? (
        <Text size="heading" weight="bold" className="text-center">
          {t('tapWristband')}
        </Text>
      ) : (
        <Button
          label={t('capture:identify.readWristband')}
          icon="radio-outline"
          onPress={wristband.requestReading}
          className="self-stretch"
        />
      )}
    </View>
  );
}

/** The camera stays mounted from one worker to the next, so a card still in view counts once. */
export function LinkPanel({ kind, worker, wristband, onScan }: LinkPanelProps): ReactNode {
  const { t } = useTranslation('tagLink');
  const describeWorker = useWorkerDescription();
  const hasTag = (kind === 'nfc' ? worker.nfcUid : worker.qrCode) !== null;
  return (
    <>
      <Card variant="inverse" className="flex-row items-center gap-3 p-4">
        <Avatar name={worker.fullName} size={52} />
        <View className="flex-1" aria-live="polite">
          <Text
            role="heading"
            size={worker.fullName.length > LONG_NAME_LENGTH ? 'body' : 'heading'}
            weight="bold"
            color="textInverse"
            numberOfLines={2}
          >
            {worker.fullName}
          </Text>
          <Text size="secondary" color="textInverseMuted" numberOfLines={1}>
            {describeWorker(worker)}
          </Text>
          {hasTag && (
            <Text size="secondary" weight="semibold" color="warningSurface">
              {t(`${kind}.replaces`)}
            </Text>
          )}
        </View>
      </Card>
      {kind === 'nfc' ? <WristbandPrompt wristband={wristband} /> : <CardScanner onScan={onScan} />}
    </>
  );
}
