import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeReminderService } from '../../../../dev/fakeReminderService';
import { fillField, pressButton } from '../../../../test/actions';
import { renderApp, restartApp } from '../../../../test/renderApp';
import { setUpTestServer } from '../../../../test/testServer';

const server = setUpTestServer();

let member;

beforeEach(async () => {
  member = await server.runFactory('createMember');
});

async function turnOnStreakReminder() {
  await pressButton('Notification settings');
  fireEvent(await screen.findByLabelText('Streak reminder'), 'valueChange', true);
}

it('shows how many addresses the member has', async () => {
  await server.runFactory('createAddress', { userId: member.id });

  await renderApp(server, { user: member, link: 'me' });

  expect(
    await screen.findByRole('button', { name: 'Address book', value: { text: '1' } })
  ).toBeOnTheScreen();
});

it('lets a member who left registration finish it', async () => {
  await renderApp(server, { link: 'me' });
  await pressButton('Sign in');
  await fillField('Email', 'linh@example.com');
  await pressButton('Send code');
  await screen.findByText('Check your email');
  await fillField('6-digit code', await server.getSignInCode('linh@example.com'));
  await screen.findByLabelText('Handle');
  await pressButton('Close');

  await pressButton('Finish signing up');

  expect(await screen.findByLabelText('Handle')).toBeOnTheScreen();
});

it('exports the data of a suspended member', async () => {
  await server.runFactory('suspendMember', { userId: member.id });
  const { files } = await renderApp(server, { user: member, link: 'me' });
  await screen.findByText(/Your account is suspended/);

  await pressButton('Export my data');

  await waitFor(() => expect(files.exportedFiles).toHaveLength(1));
  expect(JSON.parse(files.exportedFiles[0].json).account.email).toBe(member.email);
});

it('enables deletion only once the word is typed', async () => {
  await renderApp(server, { user: member, link: 'me/delete' });

  await fillField('Type DELETE to confirm', 'DELET');
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  await fillField('Type DELETE to confirm', 'delete ');
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled();
});

it('offers Retry when a deletion fails', async () => {
  await renderApp(server, { user: member, link: 'me/delete' });
  await server.failRequests('DELETE /me', 'server-error');

  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete my account');
  await pressButton('Retry');

  expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
});

it('cancels every reminder on deletion', async () => {
  const { reminders } = await renderApp(server, { user: member, link: 'me/delete' });
  await reminders.schedule({ id: 'quiz' });

  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete my account');

  await screen.findByText('Your account was deleted');
  expect(reminders.scheduled.size).toBe(0);
});

it('schedules the streak reminder for the next evening without a check-in', async () => {
  await server.request(member, 'post', '/check-ins');
  const { dayEndsAt } = await server.request(member, 'get', '/me');
  const services = await renderApp(server, { user: member, link: 'me' });

  await turnOnStreakReminder();
  await waitFor(() => expect(services.reminders.scheduled.size).toBe(1));
  await restartApp(services);

  const { title, time } = services.reminders.scheduled.get('streak');
  expect(title).toBe('Keep your 1-day streak');
  expect((time - Date.parse(dayEndsAt)) / 3_600_000).toBeCloseTo(20);
});

it('leaves the streak reminder off when notifications are not allowed', async () => {
  const reminders = createFakeReminderService({ isPermissionGranted: false });
  await renderApp(server, { user: member, link: 'me', services: { reminders } });

  await turnOnStreakReminder();

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(reminders.scheduled.size).toBe(0);
});

it('cancels every reminder on sign-out', async () => {
  const { reminders } = await renderApp(server, { user: member, link: 'me' });
  await reminders.schedule({ id: 'quiz' });
  await turnOnStreakReminder();
  await waitFor(() => expect(reminders.scheduled.size).toBe(2));
  await pressButton('Back');

  await pressButton('Sign out');
  await pressButton('Sign out of this phone');

  await waitFor(() => expect(reminders.scheduled.size).toBe(0));
});
