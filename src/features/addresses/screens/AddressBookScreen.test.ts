import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';
import { setUpTestServer } from '../../../../test/testServer';

const server = setUpTestServer();

async function openAddressBook(lines) {
  const user = await server.runFactory('createMember');
  for (const line of lines) await server.runFactory('createAddress', { userId: user.id, line });
  await renderApp(server, { user, link: 'me/addresses' });
}

it('saves a typed ward that the list lacks', async () => {
  await openAddressBook(['12 Lê Lợi']);

  await pressButton('Edit');
  await pressButton('Ward or commune');
  await fillField('Search', 'Phường 12');
  await pressButton('Use “Phường 12”');
  await pressButton('Save address');

  expect(await screen.findByText(/^12 Lê Lợi, Phường 12,/)).toBeOnTheScreen();
});

it('moves a new default to the top', async () => {
  await openAddressBook(['12 Lê Lợi', '99 Pasteur']);

  await pressButton('Set as default');

  await waitFor(() =>
    expect(screen.getAllByText(/Phường Sài Gòn/)[0]).toHaveTextContent(/^99 Pasteur/)
  );
});
