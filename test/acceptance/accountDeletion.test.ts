import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl, pressTab } from '../actions';
import { renderApp } from '../renderApp';
import { setUpTestServer } from '../testServer';

const server = setUpTestServer();

async function signInAndRegister(email, handle) {
  await pressButton('Sign in');
  await fillField('Email', email);
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
  await fillField('6-digit code', await server.getSignInCode(email));
  await fillField('Handle', handle);
  await pressControl('checkbox', /terms/i);
  await pressButton('Join Deskglow');
}

it('12: gives a new empty account after deletion, and removes the setup from the gallery', async () => {
  const member = await server.runFactory('createMember');
  await server.runFactory('createSetup', { userId: member.id, title: 'Walnut and brass' });
  await server.runFactory('createSetup', { title: 'All-white corner' });
  await server.runFactory('createAddress', { userId: member.id });
  const { tokenStorage } = await renderApp(server, { user: member, link: 'gallery' });
  await screen.findByText('Walnut and brass');

  await pressTab('Me');
  await pressButton('Delete account');
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete my account');
  await signInAndRegister(member.email, 'linh_again');

  expect(
    await screen.findByRole('button', { name: 'My profile, @linh_again, 0 points' })
  ).toBeOnTheScreen();
  const session = JSON.parse(await tokenStorage.load());
  expect(session.userId).not.toBe(member.id);
  expect(await server.request(session, 'get', '/me/counts')).toMatchObject({
    setupCount: 0,
    addressCount: 0,
  });
  await pressTab('Gallery');
  await screen.findByText('All-white corner');
  expect(screen.queryByText('Walnut and brass')).not.toBeOnTheScreen();
});
