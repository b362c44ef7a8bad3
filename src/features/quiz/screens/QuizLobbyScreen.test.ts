import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeReminderService } from '../../../../dev/fakeReminderService';
import { fillField, pressButton, pressControl } from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';
import { setUpTestServer } from '../../../../test/testServer';

const server = setUpTestServer();

const HOUR_MS = 3_600_000;

const openLobby = async services =>
  renderApp(server, { user: await server.runFactory('createMember'), link: 'quiz', services });
const openStaffQuizzes = async () =>
  renderApp(server, { user: await server.runFactory('createStaff'), link: 'staff/quizzes' });

async function joinLiveQuiz() {
  const quiz = await server.runFactory('createQuiz', { startsAt: new Date(), questionSeconds: 60 });
  await openLobby();
  await pressButton('Join');
  await screen.findByText('Question 1 of 2');
  return { setElapsed: elapsedMs => server.setTime(Date.parse(quiz.startsAt) + elapsedMs) };
}

describe('a member', () => {
  it('joins ahead of time', async () => {
    await server.runFactory('createQuiz');
    await openLobby();

    await pressButton('Join');

    expect(await screen.findByText('1 player')).toBeOnTheScreen();
  });

  it('is reminded five minutes before the start', async () => {
    const quiz = await server.runFactory('createQuiz');
    const { reminders } = await openLobby();
    const reminderSwitch = await screen.findByLabelText('Remind me');

    await act(async () => fireEvent(reminderSwitch, 'valueChange', true));

    await waitFor(() => expect(reminders.scheduled.has('quiz')).toBe(true));
    const leadMinutes = (Date.parse(quiz.startsAt) - reminders.scheduled.get('quiz').time) / 60_000;
    expect(leadMinutes).toBeCloseTo(5, 0);
  });

  it('has the reminder scheduled again on returning from the exact-alarm settings', async () => {
    await server.runFactory('createQuiz');
    const openExactAlarmSettings = async () => focusManager.setFocused(false);
    const reminders = { ...createFakeReminderService(), openExactAlarmSettings };
    await openLobby({ reminders });
    const reminderSwitch = await screen.findByLabelText('Remind me');
    await act(async () => fireEvent(reminderSwitch, 'valueChange', true));
    await pressButton('Allow on-time reminders');
    reminders.scheduled.clear();

    await act(async () => focusManager.setFocused(true));

    expect(reminders.scheduled.has('quiz')).toBe(true);
  });

  it('plays through to the champion', async () => {
    const { setElapsed } = await joinLiveQuiz();

    await pressButton('Linear');
    await screen.findByText('Answer locked in');
    await setElapsed(61_000);
    await screen.findByRole('button', { name: 'Linear, 100%, correct answer' });
    await setElapsed(132_000);

    expect(await screen.findByText('You are the champion!')).toBeOnTheScreen();
    expect(screen.getByLabelText('Correct: 1/2')).toBeOnTheScreen();
  });

  it('has an answer delivered that was chosen while disconnected', async () => {
    await joinLiveQuiz();
    await server.failRequests('GET /quiz/live', 'drop-request', 100);
    await server.request(undefined, 'DELETE', '/test/sockets');
    await screen.findByText(/^Reconnecting/);

    await pressButton('Linear');
    await screen.findByText('Sending…');
    await server.request(undefined, 'DELETE', '/test/faults');

    expect(await screen.findByText('Answer locked in')).toBeOnTheScreen();
    expect(screen.queryByText(/^Reconnecting/)).toBeNull();
  });

  it('reconnects after the background, with an access token that has expired', async () => {
    const quiz = await server.runFactory('createQuiz', { questionSeconds: 60 });
    await openLobby();
    await pressButton('Join');
    await pressButton('Open the waiting room');
    await screen.findByText(/^Stay on this screen/);

    await act(async () => focusManager.setFocused(false));
    await server.setTime(quiz.startsAt);
    await act(async () => focusManager.setFocused(true));
    await pressButton('Linear');

    expect(await screen.findByText('Answer locked in')).toBeOnTheScreen();
    expect(await server.countRequests('GET /quiz/live')).toBe(2);
  });

  it('finds their answer again after leaving the screen', async () => {
    await joinLiveQuiz();
    await pressButton('Clicky');
    await screen.findByText('Answer locked in');

    await pressButton('Close');
    await pressButton('Play now');

    expect(await screen.findByRole('button', { name: 'Clicky', selected: true })).toBeDisabled();
  });
});

describe('staff', () => {
  it('schedules a quiz once the correct option is chosen', async () => {
    await openStaffQuizzes();
    await pressButton('New quiz');
    await fillField('Title', 'Cable night');
    await fillField('Starts', new Date(Date.now() + HOUR_MS).toISOString());
    await fillField('Rules', 'Be quick');
    await fillField('Question', 'Which plug is reversible?');
    for (const letter of 'ABCD') await fillField(`Option ${letter}`, `USB-${letter}`);

    await pressButton('Schedule quiz');
    await screen.findByText('Choose the correct option.');
    await pressControl('radio', 'C');
    await pressButton('Schedule quiz');

    expect(await screen.findByRole('button', { name: 'Cable night' })).toBeOnTheScreen();
  });

  it.each([
    ['reorders questions', ['Move question 2 up'], [1, 0]],
    ['removes a question after confirmation', ['Remove question 1', 'Remove question'], [1]],
  ])('%s', async (_name, buttonNames, expectedIndexes) => {
    const quiz = await server.runFactory('createQuiz');
    await openStaffQuizzes();

    await pressButton('Edit');
    for (const name of buttonNames) await pressButton(name);
    await pressButton('Save');
    await screen.findByText('Quiz saved');

    const staff = await server.runFactory('createStaff');
    const { questions } = await server.request(staff, 'GET', `/staff/quizzes/${quiz.id}`);
    expect(questions.map(({ text }) => text)).toEqual(
      expectedIndexes.map(index => quiz.questions[index].text)
    );
  });

  it('cancels a quiz with a reason', async () => {
    await server.runFactory('createQuiz');
    await openStaffQuizzes();

    await pressButton('Cancel quiz');
    await fillField('Reason', 'Holiday');
    await pressButton('Cancel and notify');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });
});
