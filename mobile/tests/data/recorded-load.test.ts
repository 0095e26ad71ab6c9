import { captureEvents } from '../../domain/capture/reducer';
import { selectSessionWeighing } from '../../store/capture/selectors';
import { identifyTag, openSession } from '../../store/capture/thunks';
import {
  scaleConnectionChanged,
  scaleReadingChanged,
  scaleSettingsRestored,
} from '../../store/scale-slice';
import { setUpPhone } from '../support/headless-phone';

const DEVICE = { id: 'scale-1', name: 'Platform', protocol: 'statusHeader', unit: 'kg' };

let phone, rosa;

const runPendingEffects = () => jest.advanceTimersByTimeAsync(0);

async function setLoad(value) {
  const reading = { status: 'stable', weight: { value, unit: 'kg' }, isNet: false };
  phone.store.dispatch(scaleReadingChanged(reading));
  await runPendingEffects();
}

async function openCapture(storedSettings = {}) {
  const { dispatch } = phone.store;
  dispatch(scaleSettingsRestored({ device: DEVICE, tare: null, ...storedSettings }));
  dispatch(scaleConnectionChanged({ connection: 'connected', changedAt: '' }));
  await dispatch(openSession(phone.session));
  dispatch(captureEvents.settingsChanged({ mode: 'weigh' }));
}

async function tapWristband() {
  await phone.store.dispatch(identifyTag({ kind: 'nfc', value: rosa.nfcUid }));
  await runPendingEffects();
}

async function restartWithLoad(value, storedSettings = {}) {
  phone.beforeStatement = undefined;
  await phone.restart();
  await openCapture(storedSettings);
  await setLoad(value);
}

const getWeighingStatus = () => selectSessionWeighing(phone.state).status;

beforeEach(async () => {
  const farm = await setUpPhone();
  ({ phone, rosa } = farm);
  await phone.startSession({ taskId: farm.weightTask.id });
  await openCapture();
  await setLoad('20.50');
});

test('a load is still recorded when the app is killed right after its commit', async () => {
  const { execute } = phone.connection;
  phone.connection.execute = async (sql, parameters) => {
    const rows = await execute(sql, parameters);
    return sql === 'COMMIT' ? new Promise(() => {}) : rows;
  };
  await tapWristband();

  await restartWithLoad('20.50');

  expect(await phone.getTotals()).toMatchObject({ entryCount: 1 });
  expect(getWeighingStatus()).toBe('alreadyRecorded');
});

test('a load whose save failed is not recorded after a restart', async () => {
  phone.beforeStatement = (sql) => {
    if (sql === 'COMMIT') throw new Error('disk I/O error');
  };
  await tapWristband();

  await restartWithLoad('20.50');

  expect(getWeighingStatus()).toBe('stable');
});

test('a load that was taken off does not block the first load after a restart', async () => {
  await tapWristband();
  await setLoad('0.00');

  await restartWithLoad('20.50');

  expect(getWeighingStatus()).toBe('stable');
});

test('a load taken off during its save does not block the first load after a restart', async () => {
  phone.beforeStatement = (sql) => sql === 'COMMIT' && void setLoad('0.00');
  await tapWristband();

  await restartWithLoad('20.50');

  expect(getWeighingStatus()).toBe('stable');
});

test('a load that version 1.0.0 stored with the scale settings is still recorded', async () => {
  await restartWithLoad('20.50', { recordedWeight: { value: '20.50', unit: 'kg' } });

  expect(getWeighingStatus()).toBe('alreadyRecorded');
});
