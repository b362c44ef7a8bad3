import { expect, it } from 'vitest';
import { createTestApp } from '../../../test/test-app.ts';

const { dependencies, guest } = await createTestApp();

it.each([
  ['/terms?lang=en', 'Terms of use'],
  ['/privacy', 'Chính sách quyền riêng tư'],
  ['/contact?lang=vi', `mailto:${dependencies.contactEmail}`],
])('serves %s to a guest', async (path, expectedText) => {
  expect((await guest.get(path)).body.toString()).toContain(expectedText);
});
