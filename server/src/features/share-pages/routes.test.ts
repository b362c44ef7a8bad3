import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createContest } from '../../../dev/factories/contests.ts';
import { createGiveaway } from '../../../dev/factories/giveaways.ts';
import { hideContent, suspendMember } from '../../../dev/factories/moderation.ts';
import { createSetup } from '../../../dev/factories/setups.ts';
import { createMember } from '../../../dev/factories/users.ts';
import { createTestApp } from '../../../test/test-app.ts';
import { giveaways } from '../../platform/database/schema/giveaways.ts';

const { dependencies, database, clock, actAs, sendRequest } = await createTestApp();

async function getPage(path, language = 'en-US,en;q=0.9') {
  const { status, body } = await sendRequest(`/share/${path}`, {
    headers: { 'Accept-Language': language },
  });
  return { status, html: body.toString() };
}

const NOT_FOUND_PAGE = { status: 404, html: expect.stringContaining('<h1>Nothing here</h1>') };

it.each([
  ['setups', createSetup],
  ['contests', createContest],
  ['giveaways', createGiveaway],
])('gives %s Open Graph tags and a deep link', async (collection, createContent) => {
  const { id, title } = await createContent(dependencies);

  const { html } = await getPage(`${collection}/${id}`);

  expect(html).toContain(`<meta property="og:title" content="${title}" />`);
  expect(html).toContain(`content="${dependencies.getPublicUrl()}/share/${collection}/${id}"`);
  expect(html).toContain(`href="deskglow://${collection}/${id}"`);
  const [, imageUrl] = /og:image" content="(.+?)"/.exec(html);
  expect((await sendRequest(imageUrl)).headers.get('Content-Type')).toBe('image/jpeg');
});

it('serves the font that the pages refer to', async () => {
  const [, fontPath] = /src: url\((.+?)\)/.exec((await getPage('unknown')).html);

  expect((await sendRequest(fontPath)).headers.get('Content-Type')).toBe('font/ttf');
});

it('escapes the text of members', async () => {
  const text = '"><b>bold</b>';
  const { id } = await createSetup(dependencies, { title: text, gearItems: [{ model: text }] });

  const { html } = await getPage(`setups/${id}`);

  expect(html).toContain('&quot;&gt;&lt;b&gt;bold');
  expect(html).not.toContain('<b>');
});

it('follows the browser language, unless the link names one', async () => {
  const { id } = await createContest(dependencies);

  expect((await getPage(`contests/${id}`, 'vi-VN,vi;q=0.9')).html).toContain('Mở trong Deskglow');
  expect((await getPage(`contests/${id}?lang=en`, 'vi')).html).toContain('Open in Deskglow');
});

it('shows the deadline in Vietnam time, and then that it has passed', async () => {
  const { id, endsAt } = await createContest(dependencies);
  expect((await getPage(`contests/${id}`)).html).toContain('Closes 18 Jan, 10:00 (GMT+7)');

  clock.set(endsAt);
  expect((await getPage(`contests/${id}`)).html).toContain('Finished');
});

it('never contains the seed of a giveaway', async () => {
  await createGiveaway(dependencies);
  const [{ id, seed }] = await database.select().from(giveaways);

  expect((await getPage(`giveaways/${id}`)).html).not.toContain(seed);
});

it.each([
  ['hidden', ({ id }) => hideContent(dependencies, { type: 'setup', id })],
  ['of a suspended member', ({ userId }) => suspendMember(dependencies, { userId })],
  ['of a deleted member', (_setup, member) => actAs(member).delete('/me')],
])('returns the 404 page for a setup that is %s', async (_name, removeSetup) => {
  const member = await createMember(dependencies);
  const setup = await createSetup(dependencies, { userId: member.id });

  await removeSetup(setup, member);

  expect(await getPage(`setups/${setup.id}`)).toEqual(NOT_FOUND_PAGE);
});

it.each([`contests/${randomUUID()}`, 'giveaways/123', 'setups/%E0%A4%A', 'setups', 'unknown/1'])(
  'returns the 404 page for %s',
  async path => {
    expect(await getPage(path)).toEqual(NOT_FOUND_PAGE);
  }
);
