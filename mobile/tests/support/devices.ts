import { act } from '@testing-library/react-native';

import { advanceTime, pressButton } from './actions';

export async function tapWristband({ services: { nfc } }, uid) {
  if (nfc.mode === 'onDemand') await pressButton('Read wristband');
  await act(async () => nfc.tapWristband(uid));
  await advanceTime();
}

export async function showCard({ services: { camera } }, value) {
  await act(async () => camera.showCard(value));
  await advanceTime();
}

/** Makes each insert into `tableName` fail with `message`. Returns the function that ends it. */
export async function failInserts({ connection }, tableName, message) {
  await connection.execute(
    `CREATE TRIGGER fail_insert BEFORE INSERT ON ${tableName}
     BEGIN SELECT RAISE(ABORT, '${message}'); END`,
    [],
  );
  return () => connection.execute('DROP TRIGGER fail_insert', []);
}
