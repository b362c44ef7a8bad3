import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl, pressTab } from '../../../../test/actions';
import { renderApp, restartApp } from '../../../../test/renderApp';
import { setUpTestServer } from '../../../../test/testServer';

const server = setUpTestServer();

async function requestCode(email) {
  await fillField('Email', email);
  await pressButton('Send code');
  await screen.findByText('Check your email');
  return server.getSignInCode(email.trim().toLowerCase());
}

async function openSignIn() {
  await pressTab('Me');
  await pressButton('Sign in');
}

it('registers a guest and returns to the contest where they started', async () => {
  await server.runFactory('createContest', { title: 'Neon Nights' });
  await renderApp(server);
  await pressButton('Neon Nights');
  await pressButton('Enter contest');

  await fillField('6-digit code', await requestCode(' Linh@Example.com '));
  await fillField('Handle', '@Linh_NG');
  await pressControl('checkbox', /I accept the terms/);
  await pressButton('Join Deskglow');

  await pressButton('Enter contest');
  expect(await screen.findByRole('heading', { name: 'Your entry' })).toBeOnTheScreen();
});

it('signs an existing member in from a code pasted with spaces', async () => {
  const member = await server.runFactory('createMember');
  await renderApp(server);
  await openSignIn();

  const code = await requestCode(member.email);
  await fillField('6-digit code', ` ${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await screen.findByText(`@${member.handle}`)).toBeOnTheScreen();
});

it('says that a code is incorrect', async () => {
  await renderApp(server);
  await openSignIn();

  const code = await requestCode('linh@example.com');
  await fillField('6-digit code', code === '000000' ? '000001' : '000000');

  expect(await screen.findByText(/That code is not right/)).toBeOnTheScreen();
});

it('starts as a guest after a reinstall that the Keychain survived', async () => {
  const services = await renderApp(server, { user: await server.runFactory('createMember') });

  await AsyncStorage.clear();
  await restartApp(services, 'me');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('opens sign-in when the server has ended the session', async () => {
  const member = await server.runFactory('createMember');
  await server.request(null, 'post', '/auth/sign-out', { refreshToken: member.refreshToken });

  await renderApp(server, { user: member });

  expect(await screen.findByText('Welcome to Deskglow')).toBeOnTheScreen();
});
