import { act, screen } from '@testing-library/react-native';

import { advanceTime } from '../support/actions';
import { homePage } from '../support/pages';
import { TestPhone } from '../support/phone';

const CONTINUE = 'Continue on 10 Jan';
const START_TODAY = 'Close it and start today’s';

let phone;

/** A session starts at 18:00 on 10 January. */
beforeEach(async () => {
  jest.setSystemTime(new Date('2027-01-10T18:00'));
  phone = new TestPhone();
  phone.server.office.enableCrewClock();
  await phone.signIn();
  await phone.startSession();
});

async function resumeSessionAt(time) {
  jest.setSystemTime(new Date(time));
  await phone.renderApp();
  await homePage.resumeSession();
  await advanceTime();
}

async function enterForegroundAt(time) {
  jest.setSystemTime(new Date(time));
  await act(async () => phone.services.system.enterForeground());
  await advanceTime();
}

/** The first answer is the main button. */
function listAnswers() {
  const buttons = screen.getAllByRole('button', { name: /^(Continue on|Close it and)/ });
  return buttons.map(({ props }) => props.accessibilityLabel);
}

describe('a session with an entry at 23:50', () => {
  beforeEach(async () => {
    jest.setSystemTime(new Date('2027-01-10T23:50'));
    await phone.record();
  });

  test.each([
    ['00:10', [CONTINUE, START_TODAY]],
    ['07:00', [START_TODAY, CONTINUE]],
  ])('resumed at %s offers %j', async (time, expectedAnswers) => {
    await resumeSessionAt(`2027-01-11T${time}`);

    expect(listAnswers()).toEqual(expectedAnswers);
  });

  test('offers to continue when midnight passes in Capture', async () => {
    await resumeSessionAt('2027-01-10T23:55');

    await enterForegroundAt('2027-01-11T00:01');

    expect(screen.getByText(/It was in use at 23:50/)).toBeOnTheScreen();
    expect(listAnswers()).toEqual([CONTINUE, START_TODAY]);
  });

  test('offers today’s session when the question is still open in the morning', async () => {
    await resumeSessionAt('2027-01-10T23:55');
    await enterForegroundAt('2027-01-11T00:01');

    await enterForegroundAt('2027-01-11T07:00');

    expect(listAnswers()).toEqual([START_TODAY, CONTINUE]);
  });
});

test('a night shift is told to keep the date of its hours after midnight', async () => {
  await phone.call('recordClockAction', { kind: 'clockIn', workerIds: [phone.farm.rosa.id] });

  await resumeSessionAt('2027-01-11T01:00');

  expect(screen.getByText(/on the clock since 10 Jan/)).toBeOnTheScreen();
  expect(listAnswers()).toEqual([CONTINUE, START_TODAY]);
});
