import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl, pressTab } from '../../../../test/actions';
import { createFakeFileService } from '../../../../test/fakes/files';
import { renderApp } from '../../../../test/renderApp';
import { setUpTestServer } from '../../../../test/testServer';

const mockOpenedUrls = [];
jest.mock('expo-web-browser', () => ({ openBrowserAsync: async url => mockOpenedUrls.push(url) }));

const server = setUpTestServer();

async function openStaffFeed(fileContent = '') {
  const files = createFakeFileService({ name: 'top.csv', type: 'text/csv', content: fileContent });
  const user = await server.runFactory('createStaff');
  await renderApp(server, { user, link: 'staff/feed', services: { files } });
}

it('shows only the known counts', async () => {
  await server.runFactory('createPost', { likes: 1240, shares: null });

  await renderApp(server, { link: 'feed' });

  expect(
    await screen.findByRole('link', { name: 'My new desk, Just now, 1,240 likes, 3 comments' })
  ).toBeOnTheScreen();
  expect(screen.getByText('1.2K')).toBeOnTheScreen();
});

it('opens the original post', async () => {
  const { permalink } = await server.runFactory('createPost');
  await renderApp(server);

  await pressButton(/^Group feed/);
  await pressControl('link', /^My new desk/);

  expect(mockOpenedUrls).toEqual([permalink]);
});

it('leads from an empty week to the latest posts', async () => {
  await server.runFactory('createPost', { postedAt: new Date('2025-01-05T09:00:00Z') });
  await renderApp(server, { link: 'feed' });

  await pressTab('Hot this week');
  await pressButton('See the latest posts');

  expect(await screen.findByText('My new desk')).toBeOnTheScreen();
});

it('asks a guest to sign in before reporting', async () => {
  await server.runFactory('createPost');
  await renderApp(server, { link: 'feed' });

  await pressButton('More options');
  await pressButton('Report');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

it('lets staff add a post and then edit it', async () => {
  await openStaffFeed();

  await pressButton('Add post');
  await fillField('Link to the post', 'example.com/p/1');
  await fillField('Excerpt', 'Cable day');
  await pressButton('Add to the feed');
  await pressButton('Cable day');
  await fillField('Likes', '48');
  await pressButton('Save');

  expect(await screen.findByLabelText('48 likes')).toBeOnTheScreen();
});

it('previews a file with its row errors, then imports the valid rows', async () => {
  await openStaffFeed('Posts;Link\nCable day;https://example.com/p/1\nNo link;');

  await pressButton('Import file');
  await pressButton('Choose a file');
  expect(await screen.findByText('The link is empty.')).toBeOnTheScreen();
  await pressButton('Import 1 post');

  expect(await screen.findByRole('button', { name: 'Cable day' })).toBeOnTheScreen();
});

it('names the column that a file lacks', async () => {
  await openStaffFeed('Posts,Reactions\nCable day,4');

  await pressButton('Import file');
  await pressButton('Choose a file');

  expect(await screen.findByText('The file has no Link column.')).toBeOnTheScreen();
});
