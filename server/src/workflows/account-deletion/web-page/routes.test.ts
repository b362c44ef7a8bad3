import { expect, it } from 'vitest';
import { createMember } from '../../../../dev/factories/users.ts';
import { findLatestCode } from '../../../../dev/mailbox.ts';
import { createTestApp } from '../../../../test/test-app.ts';

const { dependencies, emails, actAs, sendRequest } = await createTestApp();

const email = 'linh@example.com';

async function submitForm(fields) {
  const { status, body } = await sendRequest('/delete-account?lang=en', {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
  return { status, html: body.toString() };
}

async function completeBothSteps() {
  const codePage = await submitForm({ email: ' Linh@Example.com' });
  return [codePage, await submitForm({ email, code: findLatestCode(emails, email) })];
}

it('deletes the account with the emailed code', async () => {
  const member = await createMember(dependencies, { email });

  await completeBothSteps();

  expect((await actAs(member).get('/me')).status).toBe(401);
});

it('shows the same pages whether or not the account exists', async () => {
  const pagesWithoutAccount = await completeBothSteps();
  await createMember(dependencies, { email });

  expect(await completeBothSteps()).toEqual(pagesWithoutAccount);
});

it.each(['', 'abcdef', '\0'])('keeps the account for the wrong code %j', async code => {
  const member = await createMember(dependencies, { email });
  await submitForm({ email });

  const page = await submitForm({ email, code });

  expect(page).toMatchObject({
    status: 400,
    html: expect.stringContaining('That code isn’t right'),
  });
  expect((await actAs(member).get('/me')).status).toBe(200);
});

it('asks for a new code when none was sent', async () => {
  expect((await submitForm({ email, code: '123456' })).html).toContain('Send a new one');
});

it('shows an invalid email again, escaped', async () => {
  const page = await submitForm({ email: '"><b>linh' });

  expect(page.status).toBe(400);
  expect(page.html).toContain('value="&quot;&gt;&lt;b&gt;linh"');
});
