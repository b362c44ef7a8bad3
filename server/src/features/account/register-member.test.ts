import { describe, expect, it } from 'vitest';
import { createMember } from '../../../dev/factories/users.ts';
import { createFileForm } from '../../../test/images.ts';
import { createTestApp } from '../../../test/test-app.ts';

const { dependencies, actAs, signIn } = await createTestApp();

const signInNewAccount = () => signIn('new@example.com');

async function registerHandle(handle, acceptedTerms = true) {
  return (await signInNewAccount()).post('/me/registration', { handle, acceptedTerms });
}

describe('registration', () => {
  it('stores @Linh_NG as linh_ng', async () => {
    expect((await registerHandle(' @Linh_NG ')).body.handle).toBe('linh_ng');
  });

  it.each(['ab', 'a'.repeat(21), 'linh ng', 'lính'])(
    'rejects the malformed handle "%s"',
    async handle => {
      expect((await registerHandle(handle)).body.code).toBe('validation_failed');
    }
  );

  it.each(['admin', 'Staff', '@deskglow'])('reserves %s', async handle => {
    expect((await registerHandle(handle)).body.code).toBe('handle_taken');
  });

  it("rejects another member's handle", async () => {
    await createMember(dependencies, { handle: 'linh_ng' });

    expect((await registerHandle('linh_ng')).body.code).toBe('handle_taken');
  });

  it('requires acceptance of the terms', async () => {
    expect((await registerHandle('linh_ng', false)).status).toBe(400);
  });

  it('keeps the handle of a registered member', async () => {
    const member = await createMember(dependencies);

    const response = await actAs(member).post('/me/registration', {
      handle: 'another',
      acceptedTerms: true,
    });

    expect(response.body.code).toBe('already_registered');
  });

  it('is required before any write', async () => {
    const account = await signInNewAccount();

    expect((await account.post('/media', createFileForm(''))).body.code).toBe(
      'registration_required'
    );
  });
});
