import { captureEvents as events, captureReducer } from './reducer';

const BOX_SESSION = { allCrews: false, contractorFilter: null, unit: { decimals: 0 } };
const KILOGRAM_UNIT = { decimals: 2, massUnit: 'kg' };
const WEIGHT = { quantity: '20', grossWeight: '20.5', tare: '0.5', loadId: 1 };
const DUPLICATE = { kind: 'duplicate', workerName: 'Rosa', elapsedSeconds: 10 };

function createWorker(fullName, overrides = {}) {
  return { id: fullName, fullName, active: true, contractorId: null, tag: null, ...overrides };
}

const rosa = createWorker('Rosa');
const mateo = createWorker('Mateo');
const contractorWorker = createWorker('Amara', { contractorId: 'contractor' });
const identify = events.workerIdentified;
const typeKeys = (text) => [...text].map((key) => events.keyPressed(key));

function runInMode(mode, session = {}) {
  const opened = events.sessionOpened({
    session: { ...BOX_SESSION, ...session },
    settings: { mode, fixedQuantity: '2', containerCount: 1 },
  });
  return (...actions) => [opened, ...actions.flat()].reduce(captureReducer, undefined);
}

describe('entering a quantity', () => {
  const run = runInMode('quantity');

  test('an inactive worker is refused', () => {
    const state = run(identify(createWorker('Rosa', { active: false })));

    expect(state).toMatchObject({ delivery: null, refusal: { reason: 'inactiveWorker' } });
  });

  test("another contractor's worker needs confirmation", () => {
    const state = run(identify(contractorWorker));

    expect(state).toMatchObject({ delivery: null, question: { kind: 'otherContractor' } });
  });

  test('a session for all crews accepts any contractor', () => {
    const state = runInMode('quantity', { allCrews: true })(identify(contractorWorker));

    expect(state.delivery.workers).toEqual([contractorWorker]);
  });

  test.each([
    ['0', 'quantity_too_small'],
    ['10001', 'quantity_too_large'],
  ])('%s is not saved', (text, expectedError) => {
    const state = run(identify(rosa), typeKeys(text), events.saveRequested());

    expect(state.delivery).toMatchObject({ isSaving: false, error: expectedError });
  });

  test('the quantity cannot change during a save', () => {
    const state = run(identify(rosa), typeKeys('1'), events.saveRequested(), typeKeys('2'));

    expect(state.delivery.typedQuantity).toBe('1');
  });

  test('a declined question keeps the typed quantity', () => {
    const state = run(
      identify(rosa),
      typeKeys('12'),
      events.saveRequested(),
      events.questionRaised(DUPLICATE),
      events.questionDeclined(),
    );

    expect(state.delivery).toMatchObject({ typedQuantity: '12', isSaving: false });
  });

  test.each([
    ['a quantity is typed', []],
    ['a save is running', [events.saveRequested()]],
    ['a question is open', [events.saveRequested(), events.questionRaised(DUPLICATE)]],
  ])('a second worker is queued while %s', (_, actions) => {
    const state = run(identify(rosa), typeKeys('12'), actions, identify(mateo));

    expect(state).toMatchObject({
      delivery: { workers: [rosa], typedQuantity: '12' },
      queue: [mateo],
    });
  });

  test('a queued worker starts with an empty quantity', () => {
    const state = run(
      identify(rosa),
      typeKeys('12'),
      identify(mateo),
      events.saveRequested(),
      events.entrySaved({ entryIds: ['entry'], loadId: null }),
    );

    expect(state.delivery).toMatchObject({ workers: [mateo], typedQuantity: '' });
  });

  test("a repeated tap of the current worker's wristband is not queued", () => {
    expect(run(identify(rosa), identify(rosa)).queue).toEqual([]);
  });
});

describe('fixed quantity', () => {
  const run = runInMode('fixed');

  test('an identification starts saving the set quantity', () => {
    expect(run(identify(rosa)).delivery).toMatchObject({ typedQuantity: '2', isSaving: true });
  });

  test('a declined duplicate moves on to the next worker', () => {
    const state = run(
      identify(rosa),
      events.questionRaised(DUPLICATE),
      identify(mateo),
      events.questionDeclined(),
    );

    expect(state.delivery).toMatchObject({ workers: [mateo], isSaving: true });
  });

  test('a change of session names the workers whom it leaves unrecorded', () => {
    const state = run(
      identify(rosa),
      identify(mateo),
      events.sessionOpened({ session: BOX_SESSION }),
    );

    expect(state.refusal).toEqual({ reason: 'sessionChanged', workerName: 'Rosa, Mateo' });
  });

  test('a failed save waits for the supervisor', () => {
    const state = run(identify(rosa), events.saveFailed('disk_full'));

    expect(state.delivery).toMatchObject({ isAutomatic: false, error: 'not_saved' });
  });
});

describe('weighing', () => {
  const run = runInMode('weigh', { unit: KILOGRAM_UNIT });

  test('a stable weight starts saving', () => {
    expect(run(identify(rosa), events.weightStabilized(WEIGHT)).delivery.isSaving).toBe(true);
  });

  test('a recorded load is refused for the next worker', () => {
    const state = run(identify(mateo), events.recordedLoadDetected());

    expect(state).toMatchObject({ delivery: null, refusal: { reason: 'loadNotRemoved' } });
  });

  test('a disconnect discards a weight that is not saved yet', () => {
    const state = run(
      identify(rosa),
      events.inputChosen('scale'),
      events.weightStabilized(WEIGHT),
      events.scaleDisconnected(),
    );

    expect(state.delivery).toMatchObject({ workers: [rosa], measurement: null });
  });

  test('a second worker is refused instead of queued', () => {
    const state = run(identify(rosa), identify(mateo));

    expect(state).toMatchObject({ queue: [], refusal: { reason: 'scaleBusy' } });
  });

  test("a weight that arrives after a second worker's tap needs a tap on Save", () => {
    const state = run(identify(rosa), identify(mateo), events.weightStabilized(WEIGHT));

    expect(state.delivery).toMatchObject({ workers: [rosa], measurement: WEIGHT, isSaving: false });
  });

  test.each([
    ['an inactive worker', identify(createWorker('Mateo', { active: false }))],
    ['an unknown tag', events.identificationRefused({ reason: 'unknownTag', tag: null })],
  ])('a weight that arrives after the tap of %s needs a tap on Save', (_, refusedTap) => {
    const state = run(identify(rosa), refusedTap, events.weightStabilized(WEIGHT));

    expect(state.delivery).toMatchObject({ workers: [rosa], measurement: WEIGHT, isSaving: false });
  });

  test('a weight read after the question about another contractor needs a tap on Save', () => {
    const state = run(
      identify(contractorWorker),
      events.questionAccepted(),
      events.weightStabilized(WEIGHT),
    );

    expect(state.delivery).toMatchObject({ measurement: WEIGHT, isSaving: false });
  });

  test('a weight that arrives after the timeout needs a tap on Save', () => {
    const state = run(identify(rosa), events.weighingTimedOut(), events.weightStabilized(WEIGHT));

    expect(state.delivery).toMatchObject({ measurement: WEIGHT, isSaving: false });
  });
});

describe('shared bins', () => {
  const run = runInMode('fixed');

  test('each identified worker joins the team once', () => {
    const state = run(events.teamStarted(), identify(rosa), identify(mateo), identify(rosa));

    expect(state.delivery.workers).toEqual([rosa, mateo]);
  });

  test('one worker is not a team', () => {
    const state = run(events.teamStarted(), identify(rosa), events.teamCompleted());

    expect(state.delivery.step).toBe('team');
  });
});

test('a worker check records nothing', () => {
  const state = runInMode('fixed')(events.workerCheckStarted(), identify(rosa));

  expect(state).toMatchObject({ delivery: null, workerCheck: { worker: rosa } });
});
