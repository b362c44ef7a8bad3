import { expect, it } from 'vitest';
import { createMemberWithHistory } from '../../../test/member-history.ts';
import { createTestApp } from '../../../test/test-app.ts';

const testApp = await createTestApp();

it('counts only the records of the signed-in member', async () => {
  const { member } = await createMemberWithHistory(testApp);

  expect((await testApp.actAs(member).get('/me/counts')).body).toEqual({
    entryCount: 1,
    setupCount: 1,
    deliveryCount: 4,
    addressCount: 1,
    badgeCount: 1,
  });
});
