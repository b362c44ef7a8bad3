import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';
import { setUpTestServer } from '../../../../test/testServer';

const server = setUpTestServer();

let member;

beforeEach(async () => {
  member = await server.runFactory('createMember');
});

async function announceContest(title) {
  await server.runFactory('createContest', { title });
  await server.runJobs();
}

it('clears the unread count once the inbox is opened', async () => {
  await announceContest('Neon Nights');
  await renderApp(server, { user: member });

  await pressButton('Notifications, 1 unread');
  await screen.findByText('“Neon Nights” is open for entries');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});

it('alerts when a notification arrives while the app is open', async () => {
  await announceContest('Neon Nights');
  const { push } = await renderApp(server, { user: member });
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });

  await announceContest('Warm wood');
  await act(async () => push.emitNotification());

  expect(await screen.findByText('“Warm wood” is open for entries')).toBeOnTheScreen();
});

it('saves a muted category', async () => {
  await renderApp(server, { user: member, link: 'notifications/settings' });

  fireEvent(await screen.findByLabelText('New contests'), 'valueChange', false);

  await waitFor(async () =>
    expect(await server.request(member, 'get', '/me/notification-settings')).toEqual({
      mutedCategories: ['new_contests'],
    })
  );
});

it('asks a guest to sign in', async () => {
  await renderApp(server, { link: 'notifications' });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('opens a cancelled quiz from its notification', async () => {
  const { id } = await server.runFactory('createQuiz');
  const staff = await server.runFactory('createStaff');
  await server.request(member, 'post', `/quizzes/${id}/players`);
  await server.request(staff, 'post', `/staff/quizzes/${id}/cancellation`, { reason: 'Holiday' });
  await renderApp(server, { user: member, link: 'notifications' });

  await pressButton(/Holiday/);

  expect(await screen.findByText('Reason: Holiday')).toBeOnTheScreen();
});
