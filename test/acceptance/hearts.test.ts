import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../actions';
import { renderApp } from '../renderApp';
import { setUpTestServer } from '../testServer';

const server = setUpTestServer();

it("7: tapping the heart of another member's setup twice counts 4, then 3", async () => {
  const member = await server.runFactory('createMember');
  const { id: setupId, title } = await server.runFactory('createSetup');
  await Promise.all([1, 2, 3].map(() => server.runFactory('createHeart', { setupId })));
  await renderApp(server, { user: member, link: `setups/${setupId}` });

  for (const heartCount of [4, 3]) {
    await pressButton(`Heart ${title}`);

    expect(screen.getByRole('button', { name: `Heart ${title}` })).toHaveTextContent(
      String(heartCount)
    );
    await waitFor(async () =>
      expect(await server.request(member, 'get', `/setups/${setupId}`)).toMatchObject({
        heartCount,
      })
    );
  }
});
