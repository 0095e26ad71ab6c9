import { createFakeBluetooth } from '../../../dev/mobile/fakes/bluetooth';
import { FakeScale } from '../../../dev/mobile/fakes/scale';
import { ScaleController } from './scale-controller';

const TARGET = { id: 'scale-1', name: 'Platform', protocol: 'statusHeader', unit: 'kg' };

let scale, bluetooth, listeners, controller;

beforeEach(() => {
  jest.useFakeTimers();
  scale = new FakeScale(TARGET.id, TARGET.name, -50);
  scale.load = '20.50';
  bluetooth = createFakeBluetooth([scale]);
  jest.spyOn(bluetooth, 'connect');
  listeners = {
    onReading: jest.fn(),
    onProtocolDetected: jest.fn(),
    onConnectionChange: jest.fn(),
    onConnectionLost: jest.fn(),
  };
  controller = new ScaleController({ bluetooth, getTime: () => Date.now(), ...listeners });
});

afterEach(() => jest.clearAllTimers());

async function connect(overrides = {}, elapsedMilliseconds = 1000) {
  controller.setTarget({ ...TARGET, ...overrides });
  await jest.advanceTimersByTimeAsync(elapsedMilliseconds);
}

const getLastReading = () => listeners.onReading.mock.lastCall[0];

/** Makes `connect` reach a scale that sends nothing but `reply` to each command. */
function usePolledScale(reply, transport = 'serial') {
  const commands = [];
  bluetooth.connect.mockImplementation(async (_, { onData }) => ({
    transport,
    disconnect: async () => {},
    async write(bytes) {
      commands.push(Buffer.from(bytes).toString());
      onData(Buffer.from(reply));
    },
  }));
  return commands;
}

test('a streaming scale publishes each change of reading once', async () => {
  await connect({}, 5000);
  expect(listeners.onReading.mock.calls.map(([{ status }]) => status)).toEqual([
    'unstable',
    'stable',
  ]);
});

test('a reading goes stale 2 s after the last frame', async () => {
  await connect();
  scale.isStreaming = false;
  await jest.advanceTimersByTimeAsync(2000);
  expect(getLastReading()).toEqual({ status: 'stale' });
});

test('a silent MT-SICS scale is polled until its weight is stable', async () => {
  usePolledScale('S S      20.50 kg\r\n');
  await connect({ protocol: 'mtSics' }, 2000);
  expect(getLastReading()).toMatchObject({ status: 'stable', weight: { value: '20.50' } });
});

test('a scale that sends several frames per interval is not polled', async () => {
  const write = jest.fn(async () => {});
  bluetooth.connect.mockImplementation(async (_, connectionListeners) => {
    scale.openConnection(connectionListeners);
    return { transport: 'serial', write };
  });
  await connect({ protocol: 'diniArgeo' }, 3000);
  expect(write).not.toHaveBeenCalled();
});

test("an unidentified scale gets no command but MT-SICS's query", async () => {
  const commands = usePolledScale('');
  await connect({ protocol: null }, 5000);
  expect(new Set(commands)).toEqual(new Set(['SI\r\n']));
});

test('the weight service is detected from the transport', async () => {
  usePolledScale('', 'weightService');
  await connect({ protocol: null }, 0);
  expect(listeners.onProtocolDetected).toHaveBeenCalledWith('weightService');
});

test('a new protocol keeps the connection', async () => {
  await connect({ protocol: 'ohaus' });
  await connect({ protocol: 'statusHeader' });
  expect(getLastReading().status).toBe('stable');
  expect(bluetooth.connect).toHaveBeenCalledTimes(1);
});

test('a lost connection discards the reading', async () => {
  await connect();
  scale.dropConnection();
  expect(getLastReading()).toEqual({ status: 'stale' });
});

test('a lost connection is retried every 5 s', async () => {
  await connect();
  bluetooth.connect.mockClear();
  scale.setPoweredOn(false);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(bluetooth.connect).toHaveBeenCalledTimes(2);
});

test('attempts that time out still start every 5 s', async () => {
  const startTime = Date.now();
  const attemptTimes = [];
  bluetooth.connect.mockImplementation((_deviceId, _listeners, timeoutMilliseconds) => {
    attemptTimes.push(Date.now() - startTime);
    return new Promise((_, reject) => setTimeout(reject, timeoutMilliseconds));
  });
  await connect({}, 15_000);
  expect(attemptTimes).toEqual([0, 5000, 10_000, 15_000]);
});

test('a lost connection is reported once, however many retries fail', async () => {
  await connect();
  scale.setPoweredOn(false);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(listeners.onConnectionLost).toHaveBeenCalledTimes(1);
});

test('no retry starts while an attempt is pending', async () => {
  bluetooth.connect.mockReturnValue(new Promise(() => {}));
  await connect({}, 30_000);
  expect(bluetooth.connect).toHaveBeenCalledTimes(1);
});

test('a connection that completes after its target was cleared is closed', async () => {
  controller.setTarget(TARGET);
  controller.setTarget(null);
  await jest.advanceTimersByTimeAsync(0);
  expect(scale.isConnected).toBe(false);
});

test('clearing the target leaves no timer running', async () => {
  await connect();
  controller.setTarget(null);
  expect(jest.getTimerCount()).toBe(0);
});
