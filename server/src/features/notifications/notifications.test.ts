import { beforeEach, describe, expect, it } from 'vitest';
import { createMember } from '../../../dev/factories/users.ts';
import { createTestApp } from '../../../test/test-app.ts';
import { createNotification } from '../../core/notifications/create-notification.ts';
import { deviceTokens } from '../../platform/database/schema/notifications.ts';

const { dependencies, database, clock, guest, actAs } = await createTestApp();

let member;

beforeEach(async () => {
  member = await createMember(dependencies);
});

const notifyMember = subject =>
  database.transaction(transaction =>
    createNotification(transaction, member.id, { type: 'contest_opened', subject }, clock.now())
  );
const listNotifications = async (user = member) =>
  (await actAs(user).get('/notifications')).body.items;
const registerDevice = user =>
  actAs(user).put('/me/device-token', { pushId: 'device-1', platform: 'ios' });

describe('inbox', () => {
  it("hides other members' notifications", async () => {
    await notifyMember('First');

    expect(await listNotifications(await createMember(dependencies))).toEqual([]);
  });

  it('leaves a notification unread when it arrived after the read marker', async () => {
    await notifyMember('First');
    const [seen] = await listNotifications();
    await notifyMember('Second');

    await actAs(member).put('/notifications/read-marker', { lastId: seen.id });

    expect((await actAs(member).get('/notifications/unread')).body).toMatchObject({
      unreadCount: 1,
      latestAlert: { subject: 'Second' },
    });
  });

  it('lists a muted category without alerting', async () => {
    await actAs(member).put('/me/notification-settings', { mutedCategories: ['new_contests'] });

    await notifyMember('First');

    expect(await listNotifications()).toMatchObject([{ subject: 'First' }]);
    expect((await actAs(member).get('/notifications/unread')).body).toEqual({
      unreadCount: 1,
      latestAlert: null,
    });
  });
});

describe('device token', () => {
  it('moves to the account that registered it last', async () => {
    await registerDevice(member);

    await registerDevice(await createMember(dependencies));
    await guest.post('/auth/sign-out', { refreshToken: member.refreshToken });

    expect(await database.$count(deviceTokens)).toBe(1);
  });

  it('is removed on sign-out', async () => {
    await registerDevice(member);

    await guest.post('/auth/sign-out', { refreshToken: member.refreshToken });

    expect(await database.$count(deviceTokens)).toBe(0);
  });
});
