import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '../../app/routes';
import type { TagKind } from '../../domain/records';
import { useListRefusedTagLinksQuery } from '../../store/api/tag-links';
import { useSearchWorkersQuery } from '../../store/api/workers';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { QueryContent } from '../common/QueryContent';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { SegmentedControl } from '../common/SegmentedControl';
import { WorkerSearchModal } from '../common/WorkerSearchModal';
import { useNfcAvailability, useWristbandReader } from '../tags/useWristbandReader';
import { LinkPanel } from './LinkPanel';
import { UntaggedWorkerList } from './UntaggedWorkerList';
import { useTagLinking } from './useTagLinking';

const TAG_KINDS: TagKind[] = ['nfc', 'qr'];
const WORKER_LIMIT = 5000;

export function TagLinkScreen({ navigation }: ScreenProps<'TagLink'>): ReactNode {
  const { t } = useTranslation(['tagLink', 'common']);
  const [preferredKind, setPreferredKind] = useState<TagKind>('nfc');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const nfcAvailability = useNfcAvailability();
  const isNfcMissing = nfcAvailability !== null && nfcAvailability !== 'available';
  const kind = isNfcMissing ? 'qr' : preferredKind;
  const untaggedQuery = useSearchWorkersQuery({ text: '', missingTag: kind, limit: WORKER_LIMIT });
  const untaggedWorkers = untaggedQuery.currentData;
  const refusedCount = useListRefusedTagLinksQuery().data?.length ?? 0;
  const linking = useTagLinking(untaggedWorkers ?? []);
  const { worker, conflict, skipWorker } = linking;
  const wristband = useWristbandReader((value) => {
    if (kind === 'nfc' && !isSearchOpen) linking.readTag({ kind, value });
  });

  const header = (
    <ScreenHeader
      title={t('title')}
      subtitle={untaggedWorkers && t(`${kind}.remaining`, { count: untaggedWorkers.length })}
      action={
        <IconButton
          icon="search"
          label={t('common:workerSearch.title')}
          onPress={() => setIsSearchOpen(true)}
        />
      }
    />
  );
  const footer = worker && (
    <View className="flex-row gap-2 pt-1">
      <Button
        label={t('showList')}
        icon="list"
        variant="muted"
        className="flex-1"
        onPress={() => linking.selectWorker(null)}
      />
      {skipWorker && (
        <Button
          label={t('skip')}
          icon="play-skip-forward"
          variant="secondary"
          className="flex-1"
          onPress={skipWorker}
        />
      )}
    </View>
  );

  return (
    <Screen header={header} footer={footer} className="gap-3">
      {!isNfcMissing && (
        <SegmentedControl
          options={TAG_KINDS.map((value) => ({ value, label: t(`${value}.name`) }))}
          value={kind}
          onChange={setPreferredKind}
        />
      )}
      {isNfcMissing && !worker && <Notice tone="info" title={t('nfcMissing')} />}
      {refusedCount > 0 && (
        <Button
          label={t('refused', { count: refusedCount })}
          icon="alert-circle"
          variant="dangerMuted"
          size="small"
          onPress={() => navigation.navigate('SyncCenter')}
        />
      )}
      {worker ? (
        <LinkPanel
          kind={kind}
          worker={worker}
          wristband={wristband}
          onScan={(value) => isSearchOpen || linking.readTag({ kind: 'qr', value })}
        />
      ) : (
        <QueryContent query={{ ...untaggedQuery, data: untaggedWorkers }}>
          {(workers) => (
            <UntaggedWorkerList kind={kind} workers={workers} onSelect={linking.selectWorker} />
          )}
        </QueryContent>
      )}
      <WorkerSearchModal
        isVisible={isSearchOpen}
        onClose={() => setIsSearchOpen(false)}
        onSelect={(selectedWorker) => {
          setIsSearchOpen(false);
          linking.selectWorker(selectedWorker);
        }}
      />
      {worker && conflict && (
        <ConfirmDialog
          isVisible
          icon="swap-horizontal"
          title={t(`${conflict.tag.kind}.inUse`)}
          message={t('moveQuestion', { holder: conflict.holder.fullName, name: worker.fullName })}
          confirmLabel={t('move')}
          onConfirm={linking.moveTag}
          onCancel={linking.keepTag}
        />
      )}
    </Screen>
  );
}
