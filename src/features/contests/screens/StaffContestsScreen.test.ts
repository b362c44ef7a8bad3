import { screen } from '@testing-library/react-native';
import { addPhoto, fillField, pressButton, pressControl, pressTab } from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';
import { setUpTestServer } from '../../../../test/testServer';

const server = setUpTestServer();

const openStaffContests = async () =>
  renderApp(server, { user: await server.runFactory('createStaff'), link: 'staff/contests' });

it('publishes a new contest', async () => {
  await openStaffContests();

  await pressButton('New contest');
  await addPhoto('Choose from library');
  await fillField('Title', 'Warm wood');
  await fillField('Prizes', 'Speakers');
  await fillField('Rules', 'One photo');
  await pressButton('Publish contest');
  await pressTab('Upcoming');

  expect(await screen.findByText('Warm wood')).toBeOnTheScreen();
});

it('shows an edit in the list', async () => {
  await server.runFactory('createContest');
  await openStaffContests();

  await pressButton('Edit');
  await fillField('Title', 'Renamed');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Renamed' })).toBeOnTheScreen();
});

it('asks before discarding an edit', async () => {
  await server.runFactory('createContest', { title: 'Neon Nights' });
  await openStaffContests();
  await pressButton('Edit');
  await fillField('Title', 'Renamed');

  await pressButton('Close');
  await pressButton('Discard changes');

  expect(await screen.findByRole('button', { name: 'Neon Nights' })).toBeOnTheScreen();
});

it('cancels a contest with a reason', async () => {
  await server.runFactory('createContest');
  await openStaffContests();

  await pressButton('Edit');
  await pressButton('Cancel contest');
  await fillField('Reason', 'No sponsor');
  await pressButton('Cancel and notify');
  await pressTab('Finished');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

it('ranks the winners in the order they are tapped', async () => {
  const contest = await server.runFactory('createContest');
  const winner = await server.runFactory('createMember');
  await server.runFactory('createEntry', {
    contestId: contest.id,
    userId: winner.id,
    title: 'Forest',
    status: 'approved',
  });
  await server.runFactory('createEntry', {
    contestId: contest.id,
    title: 'Sunset',
    status: 'approved',
  });
  await server.setTime(contest.endsAt);
  await openStaffContests();
  await pressTab('Finished');

  await pressButton('Pick winners');
  await pressControl('checkbox', 'Forest');
  await pressControl('checkbox', 'Sunset');
  await pressButton('Publish results');
  await pressButton('Publish');
  await pressButton(contest.title);

  expect(await screen.findByText(`1st place · @${winner.handle}`)).toBeOnTheScreen();
});
