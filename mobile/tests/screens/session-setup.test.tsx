import { act, screen } from '@testing-library/react-native';

import { DAY_MILLISECONDS, getLocalDate } from '../../domain/dates';
import { chooseDateOrTime, chooseOption, listOptions, pressButton } from '../support/actions';
import { homePage } from '../support/pages';
import { TestPhone } from '../support/phone';

let phone;
let yesterday;
beforeEach(async () => {
  phone = new TestPhone();
  yesterday = getLocalDate(Date.now() - DAY_MILLISECONDS);
  await phone.signIn();
});

describe('starting a session', () => {
  test('stores the choices with today’s date', async () => {
    await phone.renderApp();

    await homePage.startSession({ task: 'Blueberry picking (kg)', crew: 'Valle Verde' });

    expect(await phone.listSessions()).toMatchObject([
      {
        fieldId: phone.farm.field.id,
        taskId: phone.farm.weightTask.id,
        contractorFilter: phone.farm.contractor.id,
        date: getLocalDate(Date.now()),
      },
    ]);
  });

  test("takes the date of an inline picker from the app's sheet", async () => {
    phone.services.DatePicker = ({ renderSheet, onSelect }) =>
      renderSheet(null, () => onSelect(new Date(Date.now() - DAY_MILLISECONDS)));
    await phone.renderApp();

    await pressButton('Date: Today');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Date: Yesterday' })).toBeOnTheScreen();
  });

  test('needs a task', async () => {
    await phone.renderApp();

    await pressButton('Start session');

    expect(screen.getByText('Choose a task')).toBeOnTheScreen();
    expect(await phone.listSessions()).toEqual([]);
  });

  test('takes all crews', async () => {
    await phone.renderApp();

    await homePage.startSession({ crew: 'All crews' });

    expect(await phone.listSessions()).toMatchObject([{ allCrews: true, contractorFilter: null }]);
  });

  test('takes an earlier date', async () => {
    await phone.renderApp();

    await chooseDateOrTime('Date', yesterday);
    await homePage.startSession();

    expect(await phone.listSessions()).toMatchObject([{ date: yesterday }]);
  });

  test('uses the new date when the form stayed open overnight', async () => {
    await phone.renderApp();
    await chooseOption('Task', 'Cherry picking (box)');
    phone.services.system.shiftClock(DAY_MILLISECONDS);

    await pressButton('Start session');

    expect(await phone.listSessions()).toMatchObject([
      { date: getLocalDate(Date.now() + DAY_MILLISECONDS) },
    ]);
  });

  test('resumes an open session that has the same choices', async () => {
    await phone.startSession();
    await phone.renderApp();

    await homePage.startSession();

    expect(await phone.listSessions()).toHaveLength(1);
  });

  test('offers no inactive task', async () => {
    phone.server.office.update('tasks', phone.farm.weightTask.id, { active: false });
    await phone.sync();
    await phone.renderApp();

    expect(await listOptions('Task')).toEqual(['Cherry picking (box)']);
  });

  test('remembers the last choices after a restart', async () => {
    await phone.renderApp();
    await homePage.startSession({ task: 'Blueberry picking (kg)', crew: 'Valle Verde' });

    await phone.restartApp();

    const options = { includeHiddenElements: true };
    expect(await screen.findByLabelText('Task: Blueberry picking', options)).toBeOnTheScreen();
    expect(screen.getByLabelText('Crew: Valle Verde', options)).toBeOnTheScreen();
  });
});

describe('an open session', () => {
  test('is offered with its totals when the app starts', async () => {
    await phone.startSession();
    await phone.record();

    await phone.renderApp();

    expect(await screen.findByRole('button', { name: /Open session · Today/ })).toHaveTextContent(
      /12 box · 1 entry/,
    );
  });

  test('is dated yesterday when the app returns to the foreground the next day', async () => {
    await phone.startSession();
    await phone.renderApp();

    phone.services.system.shiftClock(DAY_MILLISECONDS);
    await act(async () => phone.services.system.enterForeground());

    expect(await screen.findByText('Open session · Yesterday')).toBeOnTheScreen();
  });

  test('from yesterday asks before it resumes', async () => {
    await phone.startSession({ date: yesterday });
    await phone.renderApp();

    await homePage.resumeSession();

    expect(screen.getByText('This session is not dated today')).toBeOnTheScreen();
  });

  test('from yesterday can be replaced by today’s, with the same choices', async () => {
    const taskId = phone.farm.weightTask.id;
    await phone.startSession({ date: yesterday, taskId });
    await phone.renderApp();

    await homePage.resumeSession();
    await pressButton('Close it and start today’s');

    expect(await phone.listSessions()).toMatchObject([
      { date: getLocalDate(Date.now()), status: 'open', taskId },
      { date: yesterday, status: 'closed' },
    ]);
  });

  test('is not offered to another supervisor', async () => {
    await phone.startSession();
    phone.server.office.addSupervisor('tomas.vera', { name: 'Tomás Vera' });
    await phone.signIn({ ...phone.farm.credentials, username: 'tomas.vera' });

    await phone.renderApp();

    expect(await screen.findByText('Hello, Tomás')).toBeOnTheScreen();
    expect(screen.queryByText(/Open session/)).not.toBeOnTheScreen();
  });
});

test('a company without fields is told to ask the office', async () => {
  phone.server.office.update('fields', phone.farm.field.id, { active: false });

  await phone.renderApp();

  expect(await screen.findByText('The office has not finished setting up')).toBeOnTheScreen();
});

test('History is empty before the first session', async () => {
  await phone.renderApp();

  await pressButton('History');

  expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
});
