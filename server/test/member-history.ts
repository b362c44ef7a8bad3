import { randomUUID } from 'node:crypto';
import { createAddress } from '../dev/factories/addresses.ts';
import { createContest, createEntry } from '../dev/factories/contests.ts';
import { createRedemption } from '../dev/factories/gifts.ts';
import { createGiveaway, createTicket } from '../dev/factories/giveaways.ts';
import { createBlock, createReport, hideContent } from '../dev/factories/moderation.ts';
import { createPhoto } from '../dev/factories/photos.ts';
import { createHeart, createSetup } from '../dev/factories/setups.ts';
import { createMember } from '../dev/factories/users.ts';
import { userBadges } from '../src/platform/database/schema/points.ts';
import { prizes } from '../src/platform/database/schema/prizes.ts';
import {
  quizAnswers,
  quizPlayers,
  quizQuestions,
  quizzes,
} from '../src/platform/database/schema/quizzes.ts';

export const PERSONAL_DETAILS = {
  email: 'thuy.linh@example.com',
  name: 'Nguyễn Thuỳ Linh',
  phone: '+84912345678',
  line: '12 Lê Lợi',
  trackingCode: 'VN123456789',
  pushId: 'device-token-of-linh',
};

/** Inserts one answered quiz. `columns` override those of `quizzes`. */
export async function insertQuizAnswer({ database, clock }, userId, columns) {
  const [quizId, questionId] = [randomUUID(), randomUUID()];
  await database
    .insert(quizzes)
    .values({ id: quizId, title: 'Switches', rulesMd: '', startsAt: clock.now(), ...columns });
  await database.insert(quizQuestions).values({
    id: questionId,
    quizId,
    sortIndex: 0,
    text: 'Which switch is linear?',
    options: ['Red', 'Blue', 'Brown', 'Green'],
    correctOptionIndex: 0,
  });
  await database.insert(quizPlayers).values({ quizId, userId });
  await database
    .insert(quizAnswers)
    .values({ questionId, userId, choice: 0, responseTimeMs: 3000, score: 800 });
}

/** A member who has used every feature, so that every table refers to them. */
export async function createMemberWithHistory({ dependencies, database, clock, actAs, guest }) {
  const { email, name, phone, line, trackingCode, pushId } = PERSONAL_DETAILS;
  const member = await createMember(dependencies, { email, handle: 'linh_ng' });
  const userId = member.id;
  const client = actAs(member);
  const now = clock.now();

  const avatar = await createPhoto(dependencies, { ownerId: userId });
  const unusedUpload = await createPhoto(dependencies, { ownerId: userId });
  await client.put('/me/avatar', { photoUrl: avatar.url });
  await client.put('/me/device-token', { pushId, platform: 'ios' });
  await client.put('/me/notification-settings', { mutedCategories: ['wins'] });
  await client.post('/check-ins');
  await guest.post('/auth/request-code', { email });
  await database.insert(userBadges).values({ userId, badgeKey: 'podium', earnedAt: now });

  const setup = await createSetup(dependencies, { userId });
  const hiddenSetup = await createSetup(dependencies, { userId, title: `The desk of ${name}` });
  const otherSetup = await createSetup(dependencies);
  await createHeart(dependencies, { setupId: setup.id });
  await createHeart(dependencies, { setupId: otherSetup.id });
  await createHeart(dependencies, { userId, setupId: otherSetup.id });
  await hideContent(dependencies, { type: 'setup', id: hiddenSetup.id, reason: `Shows ${phone}` });
  await createReport(dependencies, { targetType: 'user', targetId: userId, reason: name });
  await createReport(dependencies, {
    reporterId: userId,
    targetType: 'setup',
    targetId: otherSetup.id,
    reason: `This photo is mine. ${name}`,
  });
  const deletedSetup = await createSetup(dependencies, { userId });
  await createReport(dependencies, {
    targetType: 'setup',
    targetId: deletedSetup.id,
    reason: line,
  });
  await client.delete(`/setups/${deletedSetup.id}`);

  const [blocked, blocker] = [await createMember(dependencies), await createMember(dependencies)];
  await createBlock(dependencies, { blockerId: userId, blockedId: blocked.id });
  await createBlock(dependencies, { blockerId: blocker.id, blockedId: userId });

  const contest = await createContest(dependencies);
  const entry = await createEntry(dependencies, {
    contestId: contest.id,
    userId,
    fullName: name,
    phone,
    status: 'approved',
  });
  const giveaway = await createGiveaway(dependencies);
  await createTicket(dependencies, { giveawayId: giveaway.id, userId });
  await insertQuizAnswer(dependencies, userId, { finishedAt: now, championId: userId });

  const address = await createAddress(dependencies, { userId, recipient: name, phone, line });
  const redemption = await createRedemption(dependencies, { userId });
  await database.insert(prizes).values(
    ['unclaimed', 'requested', 'shipped'].map(status => ({
      userId,
      source: 'monthly',
      sourceId: randomUUID(),
      sourceTitle: 'Keychron',
      name: 'Keyboard',
      status,
      address: status === 'unclaimed' ? null : address,
      trackingCode: status === 'shipped' ? trackingCode : null,
      awardedAt: now,
      claimDeadline: now,
    }))
  );

  const photos = [avatar, unusedUpload, entry.photo, ...setup.photos, ...hiddenSetup.photos];
  return { member, setup, otherSetup, blocker, contest, entry, giveaway, redemption, photos };
}
