import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl, pressTab } from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';
import { setUpTestServer } from '../../../../test/testServer';

const server = setUpTestServer();

let user;
beforeEach(async () => {
  user = await server.runFactory('createMember');
});

it('cancels a redemption after a confirmation, and shows the refund', async () => {
  await server.runFactory('createRedemption', { userId: user.id });
  await renderApp(server, { user, link: 'me/deliveries' });

  await pressButton('Cancel request');
  await pressButton('Cancel and refund');

  expect(await screen.findByText('100 points went back to your wallet.')).toBeOnTheScreen();
});

it('claims a prize with an address that is added on the way', async () => {
  await server.runFactory('createPrize', { userId: user.id });
  await renderApp(server, { user, link: 'me/deliveries' });
  await pressButton('Claim prize');
  await pressButton('Delivery address');

  await fillField('Recipient', 'Lê Minh');
  await fillField('Phone number', '+84 912 345 678');
  await pressButton('Province or city');
  await pressControl('radio', 'Thành phố Huế');
  await pressButton('Ward or commune');
  await fillField('Search', 'vy da');
  await pressControl('radio', 'Phường Vỹ Dạ');
  await fillField('House number and street', '5 Lê Lợi');
  await pressButton('Save address');
  await screen.findByText('5 Lê Lợi, Phường Vỹ Dạ, TP. Huế');
  await pressButton('Send me my prize');
  await pressButton('Done');

  expect(await screen.findByText('Requested')).toBeOnTheScreen();
});

it('shows the tracking code that staff entered', async () => {
  await server.runFactory('createRedemption', { userId: user.id });
  await renderApp(server, { user: await server.runFactory('createStaff'), link: 'staff' });
  await pressTab(/^Shipping/);
  await pressButton('Shipped');
  await fillField('Tracking code', 'VTP184620573');
  await pressButton('Mark as shipped');
  await screen.findByText('Nothing to ship');

  screen.unmount();
  await renderApp(server, { user, link: 'me/deliveries' });

  expect(await screen.findByText('VTP184620573')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel request' })).toBeNull();
});
