import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';
import { setUpTestServer } from '../../../../test/testServer';

const server = setUpTestServer();

it('shows the current stock instead of overwriting a redemption made during the edit', async () => {
  const gift = await server.runFactory('createGift', { stock: 5 });
  const member = await server.runFactory('createMember');
  await renderApp(server, { user: await server.runFactory('createStaff'), link: 'staff/gifts' });
  await pressButton(gift.name);
  await fillField('Stock', '15');
  await server.runFactory('createRedemption', { userId: member.id, giftId: gift.id });

  await pressButton('Save');
  await screen.findByText(/The stock changed while you were editing/);
  expect(screen.getByLabelText('Stock')).toHaveDisplayValue('4');

  await fillField('Stock', '14');
  await pressButton('Save');
  expect(await screen.findByText('14 left')).toBeOnTheScreen();
});
