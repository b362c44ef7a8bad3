import { screen } from '@testing-library/react-native';
import { fillEntryForm, pressButton, pressTab } from '../actions';
import { renderApp, restartApp } from '../renderApp';
import { setUpTestServer } from '../testServer';

const server = setUpTestServer();

async function enterContest(title) {
  await pressButton(title);
  await pressButton('Enter contest');
  await fillEntryForm();
  await pressButton('Submit entry');
  await pressButton('Done');
}

it('1: lists a camera entry as pending with its code, and keeps it off the contest page', async () => {
  await server.runFactory('createContest', { title: 'Neon Nights' });
  await renderApp(server, { user: await server.runFactory('createMember') });

  await enterContest('Neon Nights');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Copy entry code [A-Z2-9]{8}$/ })).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'View my entry' })).toBeOnTheScreen();
  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
});

it('2: shows an approved entry in the contest, and notifies its member', async () => {
  const member = await server.runFactory('createMember');
  const contest = await server.runFactory('createContest');
  await server.runFactory('createEntry', {
    contestId: contest.id,
    userId: member.id,
    title: 'Forest desk',
  });
  await renderApp(server, { user: await server.runFactory('createStaff') });

  await pressTab('Me');
  await pressButton('Staff area');
  await pressButton('Approve');
  await screen.findByText('All caught up');

  screen.unmount();
  await renderApp(server, { user: member });
  await pressButton('Notifications, 1 unread');
  await pressButton(/Your entry “Forest desk” was approved/);
  expect(await screen.findByText('Forest desk')).toBeOnTheScreen();
});

it('3: prefills the name and phone from the last entry', async () => {
  await server.runFactory('createContest', { title: 'Neon Nights' });
  await server.runFactory('createContest', { title: 'Warm wood' });
  const services = await renderApp(server, { user: await server.runFactory('createMember') });
  await enterContest('Neon Nights');
  await screen.findByText('Pending');

  await restartApp(services);
  await pressButton('Warm wood');
  await pressButton('Enter contest');

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Nguyễn Thuỳ Linh');
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('0912 345 678');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});
