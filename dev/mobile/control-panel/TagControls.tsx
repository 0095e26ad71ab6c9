import { useEffect, useState, type ReactNode } from 'react';

import type { Fakes } from '../fakes';
import { Chip, Input, Row, Section } from './controls';
import type { ObservedSqliteDriver, SyncedWorker } from './observed-sqlite';

const REFRESH_INTERVAL_MILLISECONDS = 2000;

interface TagControlsProps {
  fakes: Fakes;
  sqlite: ObservedSqliteDriver;
}

export function TagControls({ fakes: { nfc, camera }, sqlite }: TagControlsProps): ReactNode {
  const [tagValue, setTagValue] = useState('');
  const [searchText, setSearchText] = useState('');
  const [workers, setWorkers] = useState<SyncedWorker[]>([]);

  useEffect(() => {
    // The query fails until the app has migrated its database.
    const refresh = () =>
      void sqlite.searchWorkers(searchText).then(setWorkers, () => setWorkers([]));
    refresh();
    const timer = setInterval(refresh, REFRESH_INTERVAL_MILLISECONDS);
    return () => clearInterval(timer);
  }, [searchText, sqlite]);

  return (
    <Section title="Wristbands and cards">
      <Row>
        <Input label="Tag value" value={tagValue} onChange={setTagValue} />
        <Chip
          text="Tap"
          label="Tap wristband"
          onPress={() => nfc.tapWristband(tagValue.toUpperCase())}
        />
        <Chip text="Show" label="Show card" onPress={() => camera.showCard(tagValue)} />
      </Row>
      <Row>
        <Input label="Filter synced workers" value={searchText} onChange={setSearchText} />
      </Row>
      {workers.map(([id, name, nfcUid, qrCode]) => (
        <Row key={id} label={name}>
          {nfcUid && (
            <Chip
              text="Wristband"
              label={`Wristband of ${name}`}
              onPress={() => nfc.tapWristband(nfcUid)}
            />
          )}
          {qrCode && (
            <Chip text="Card" label={`Card of ${name}`} onPress={() => camera.showCard(qrCode)} />
          )}
        </Row>
      ))}
    </Section>
  );
}
