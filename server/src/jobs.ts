import { deleteExpiredPhotos } from './core/media/delete-expired-photos.ts';
import { sendWinEmails } from './core/notifications/send-win-emails.ts';
import { deleteExpiredSignInCodes } from './core/sign-in-codes/sign-in-codes.ts';
import { deleteExpiredSessions } from './features/auth/sessions.ts';
import { announceOpenedContests } from './features/contests/announce-opened-contests.ts';
import { deleteExpiredRateLimits } from './platform/http/rate-limit.ts';
import { EVERY_HOUR, EVERY_MINUTE, type ScheduledJob } from './platform/job-runner.ts';

export const scheduledJobs: ScheduledJob[] = [
  { name: 'announce_opened_contests', schedule: EVERY_MINUTE, run: announceOpenedContests },
  { name: 'send_win_emails', schedule: EVERY_MINUTE, run: sendWinEmails },
  { name: 'delete_expired_photos', schedule: EVERY_MINUTE, run: deleteExpiredPhotos },
  { name: 'delete_expired_sign_in_codes', schedule: EVERY_HOUR, run: deleteExpiredSignInCodes },
  { name: 'delete_expired_sessions', schedule: EVERY_HOUR, run: deleteExpiredSessions },
  { name: 'delete_expired_rate_limits', schedule: EVERY_HOUR, run: deleteExpiredRateLimits },
];
