import { act, waitFor } from '@testing-library/react-native';
import { i18n } from '@/i18n/i18n';
import { clearSession } from '@/store/session';
import { renderApp } from '../../../../test/renderApp';
import { setUpTestServer } from '../../../../test/testServer';

const DAY_MS = 24 * 60 * 60 * 1000;

const server = setUpTestServer();

/** Renders the app for a new member, and waits until the widget shows that member. */
async function renderMemberApp(memberOptions) {
  const user = await server.runFactory('createMember', memberOptions);
  const services = await renderApp(server, { user });
  await waitFor(() => expect(services.widget.getContent()?.member).toBeDefined());
  return services;
}

it('shows the points, the rank title and a link to the next contest', async () => {
  const { id } = await server.runFactory('createContest', { title: 'Neon Nights' });

  const { widget } = await renderMemberApp({ points: 1240 });

  expect(widget.getContent()).toMatchObject({
    url: `deskglow://contests/${id}`,
    member: { points: '1,240', rankTitle: 'Builder', nextRank: '260 to Enthusiast' },
    notice: { title: 'Neon Nights' },
  });
});

it('moves past each deadline while the app is closed', async () => {
  const nowMs = Date.now();
  await server.runFactory('createContest', { title: 'First', endsAt: new Date(nowMs + DAY_MS) });
  await server.runFactory('createContest', { title: 'Last', endsAt: new Date(nowMs + 3 * DAY_MS) });

  const { widget } = await renderMemberApp();

  expect([0.5, 2, 4].map(days => widget.getContent(nowMs + days * DAY_MS).notice.title)).toEqual([
    'First',
    'Last',
    'No contest is open',
  ]);
});

it('ends the streak once a day is missed', async () => {
  await server.setTime('2027-01-11T03:00:00Z');

  const { widget } = await renderMemberApp({ streak: 6, lastCheckInDate: '2027-01-11' });

  expect([1, 2].map(days => widget.getContent(Date.now() + days * DAY_MS).member.streak)).toEqual([
    '6-day streak',
    'Start a streak',
  ]);
});

it('follows the language', async () => {
  const { widget } = await renderMemberApp();

  await act(() => i18n.changeLanguage('vi'));

  expect(widget.getContent().member.rankTitle).toBe('Tân binh');
});

it('forgets the member when the session ends', async () => {
  const { widget, tokenStorage } = await renderMemberApp();

  await act(() => clearSession(tokenStorage));

  expect(widget.getContent()).toEqual({
    url: 'deskglow://me',
    notice: { title: 'Sign in to Deskglow', detail: 'See your points and next deadline' },
  });
});
