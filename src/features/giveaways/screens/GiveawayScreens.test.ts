import { screen } from '@testing-library/react-native';
import { addPhoto, fillField, pressButton, pressTab } from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';
import { setUpTestServer } from '../../../../test/testServer';

const server = setUpTestServer();

describe('a member', () => {
  async function openJoinedGiveaway(memberOptions) {
    const { id } = await server.runFactory('createGiveaway');
    const user = await server.runFactory('createMember', memberOptions);
    await server.runFactory('createTicket', { giveawayId: id, userId: user.id });
    await renderApp(server, { user, link: `giveaways/${id}` });
    return user;
  }

  it('claims the bonus ticket of a completed task', async () => {
    const today = new Date().toLocaleDateString('en-CA', { timeZone: 'Asia/Ho_Chi_Minh' });
    await openJoinedGiveaway({ lastCheckInDate: today });

    await pressButton('Claim');

    expect(await screen.findByLabelText('Your tickets: 0, 1')).toBeOnTheScreen();
  });

  it('is led to where an incomplete task is done', async () => {
    await openJoinedGiveaway();

    await pressButton('Send a heart');

    expect(await screen.findByRole('tab', { name: 'Gallery', selected: true })).toBeOnTheScreen();
  });

  it('finds their own ticket in the public list', async () => {
    const { handle } = await openJoinedGiveaway();

    await pressButton('All tickets');

    expect(await screen.findByRole('button', { name: `@${handle}` })).toBeOnTheScreen();
    expect(screen.getByText('Yours')).toBeOnTheScreen();
  });
});

it('asks a guest who came from the shortcut to sign in before joining', async () => {
  const { title } = await server.runFactory('createGiveaway');
  await renderApp(server);

  await pressButton('Giveaways, 1 open');
  await pressButton(title);
  await pressButton('Join for free');

  expect(await screen.findByLabelText(/^Email/)).toBeOnTheScreen();
});

describe('staff', () => {
  const openStaffGiveaways = async () =>
    renderApp(server, { user: await server.runFactory('createStaff'), link: 'staff/giveaways' });

  it('open a giveaway', async () => {
    await openStaffGiveaways();

    await pressButton('New giveaway');
    await addPhoto('Choose from library');
    await fillField('Title', 'Spring keycaps');
    await fillField('Prize', 'Keycap set');
    await fillField('Rules', 'One ticket each');
    await pressButton('Open giveaway');

    expect(await screen.findByRole('button', { name: 'Spring keycaps' })).toBeOnTheScreen();
  });

  it('can edit the title but not the prize once a ticket exists', async () => {
    const { id } = await server.runFactory('createGiveaway');
    await server.runFactory('createTicket', { giveawayId: id });
    await openStaffGiveaways();

    await pressButton('Edit');
    await fillField('Title', 'Renamed');
    expect(screen.queryByLabelText('Prize')).not.toBeOnTheScreen();
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Renamed' })).toBeOnTheScreen();
  });

  it('cancel a giveaway with a reason', async () => {
    const { title } = await server.runFactory('createGiveaway');
    await openStaffGiveaways();

    await pressButton('Edit');
    await pressButton('Cancel giveaway');
    await fillField('Reason', 'No sponsor');
    await pressButton('Cancel and notify');
    await pressTab('Finished');
    await pressButton(title);

    expect(await screen.findByText('This giveaway was cancelled: No sponsor')).toBeOnTheScreen();
  });
});
