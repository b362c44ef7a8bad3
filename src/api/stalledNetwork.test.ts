import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../../test/actions';
import { renderApp, restartApp, waitForStoredCache } from '../../test/renderApp';
import { setUpStallingProxy } from '../../test/stallingProxy';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();
const proxy = setUpStallingProxy(server);

const realSetTimeout = globalThis.setTimeout;

afterEach(() => {
  globalThis.setTimeout = realSetTimeout;
});

/** Collects the callbacks of later timers of `delayMs`. Fake timers would also stop the sockets. */
function recordTimerCallbacks(delayMs) {
  const callbacks = [];
  globalThis.setTimeout = (callback, timerDelayMs, ...values) => {
    if (timerDelayMs === delayMs) callbacks.push(callback);
    return realSetTimeout(callback, timerDelayMs, ...values);
  };
  return callbacks;
}

it('times out after 15 seconds, keeps the typed input and succeeds on Retry', async () => {
  await renderApp(proxy, { link: 'me' });
  await pressButton('Sign in');
  await fillField('Email', 'linh@example.com');
  proxy.stallRequests();
  const timerCallbacks = recordTimerCallbacks(15_000);
  await pressButton('Send code');
  await waitFor(() => expect(proxy.getStalledData()).toContain('linh@example.com'));
  expect(timerCallbacks).not.toEqual([]);

  for (const callback of timerCallbacks) callback();

  expect(await screen.findByText('Deskglow took too long to answer.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('linh@example.com');
  proxy.resumeForwarding();
  await pressButton('Retry');
  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

it('shows cached content on a cold start, before the server answers', async () => {
  await server.runFactory('createContest', { title: 'Neon Nights' });
  const services = await renderApp(proxy);
  await waitForStoredCache('Neon Nights');
  proxy.stallRequests();

  await restartApp(services);

  await waitFor(() => expect(proxy.getStalledData()).toContain('GET /contests'));
  expect(screen.getByText('Neon Nights')).toBeOnTheScreen();
});
