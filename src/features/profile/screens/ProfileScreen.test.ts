import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { fillField, pressButton, pressControl } from '../../../../test/actions';
import { renderApp, restartApp } from '../../../../test/renderApp';
import { setUpTestServer } from '../../../../test/testServer';

const server = setUpTestServer();

let member;
let link;

beforeEach(async () => {
  member = await server.runFactory('createMember', { handle: 'thuylinh' });
  link = `members/${member.id}`;
});

const getAvatarUrl = async () => (await server.request(member, 'get', '/me')).avatarUrl;

async function pickAvatar() {
  await pressButton('Edit profile photo');
  await pressButton('Choose from library');
  await pressButton('Use photo');
}

it('shows a guest the rank title, statistics and setups', async () => {
  await server.runFactory('grantPoints', { userId: member.id, points: 4820 });
  await server.runFactory('createSetup', { userId: member.id, title: 'Walnut and brass' });
  await renderApp(server, { link });

  expect(await screen.findByText('Master')).toBeOnTheScreen();
  expect(screen.getByLabelText('Setups: 1')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Walnut and brass' })).toBeOnTheScreen();
});

it('asks a guest to sign in before blocking', async () => {
  await renderApp(server, { link });

  await pressButton('Block');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

it('removes the own avatar after a confirmation', async () => {
  await renderApp(server, { user: member, link });
  await pickAvatar();
  await screen.findByText('Profile photo updated');

  await pressButton('Edit profile photo');
  await pressButton('Remove photo');
  await pressButton('Remove photo');

  await screen.findByText('Profile photo removed');
  expect(await getAvatarUrl()).toBeNull();
});

it('saves the cropped avatar on Retry after a failure', async () => {
  await renderApp(server, { user: member, link });
  await server.failRequests('PUT /me/avatar', 'server-error');

  await pickAvatar();
  await pressButton('Retry');

  await screen.findByText('Profile photo updated');
  expect(await getAvatarUrl()).not.toBeNull();
});

async function openReportSheet() {
  const services = await renderApp(server, { user: await server.runFactory('createMember'), link });
  await pressButton('More options');
  await pressButton('Report member');
  return services;
}

it('requires a category for a report', async () => {
  await openReportSheet();

  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

it('requires details for a report in the "other" category', async () => {
  await openReportSheet();

  await pressControl('radio', 'Something else');
  await pressButton('Send report');

  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
});

it('hides the report sheet while a link shows another screen, and keeps its text', async () => {
  const { reminders } = await openReportSheet();
  await fillField('Details (optional)', 'Half typed');

  await act(async () => reminders.emitOpen('quiz'));
  expect(screen.queryByText('Report this member')).not.toBeOnTheScreen();
  await pressButton('Back');

  expect(await screen.findByLabelText('Details (optional)')).toHaveDisplayValue('Half typed');
});

it('closes the keyboard of a sheet that a link hides', async () => {
  const { reminders } = await openReportSheet();
  await fillField('Details (optional)', 'Half typed');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await act(async () => reminders.emitOpen('quiz'));

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('adds a report to the staff queue', async () => {
  await openReportSheet();

  await pressControl('radio', 'Something else');
  await fillField('Details', 'Pretends to be staff');
  await pressButton('Send report');

  await screen.findByText('Thanks. Staff will review your report.');
  const queue = await server.request(
    await server.runFactory('createStaff'),
    'get',
    '/staff/reports'
  );
  expect(queue.items).toMatchObject([{ latestReports: [{ reason: 'Pretends to be staff' }] }]);
});

it('opens a blocked profile again after unblocking', async () => {
  const blocker = await server.runFactory('createMember');
  await server.runFactory('createBlock', { blockerId: blocker.id, blockedId: member.id });
  const services = await renderApp(server, { user: blocker, link: 'me/blocked' });

  await pressButton('Unblock');
  await pressButton('Unblock member');
  await screen.findByText('You haven’t blocked anyone');

  await restartApp(services, link);
  expect(await screen.findByRole('heading', { name: '@thuylinh' })).toBeOnTheScreen();
});
