import { deleteExpiredPhotos } from './core/media/delete-expired-photos.ts';
import { sendWinEmails } from './core/notifications/send-win-emails.ts';
import { deleteExpiredSignInCodes } from './core/sign-in-codes/sign-in-codes.ts';
import { deleteExpiredSessions } from './features/auth/sessions.ts';
import { announceOpenedContests } from './features/contests/announce-opened-contests.ts';
import { drawDueGiveaways } from './features/giveaways/draw-due-giveaways.ts';
import { announceOpenedGiveaways } from './features/giveaways/announce-opened-giveaways.ts';
import { finishDueQuizzes } from './features/quizzes/finish-due-quizzes.ts';
import { closeDueMonths } from './features/monthly-prizes/close-due-months.ts';
import { importPagePosts } from './features/feed/import-page-posts.ts';
import { purgeRetainedData } from './workflows/account-deletion/purge-retained-data.ts';
import { deleteExpiredRateLimits } from './platform/http/rate-limit.ts';
import { EVERY_HOUR, EVERY_MINUTE, type ScheduledJob } from './platform/job-runner.ts';

export const scheduledJobs: ScheduledJob[] = [
  { name: 'announce_opened_contests', schedule: EVERY_MINUTE, run: announceOpenedContests },
  { name: 'draw_due_giveaways', schedule: EVERY_MINUTE, run: drawDueGiveaways },
  { name: 'announce_opened_giveaways', schedule: EVERY_MINUTE, run: announceOpenedGiveaways },
  { name: 'finish_due_quizzes', schedule: EVERY_MINUTE, run: finishDueQuizzes },
  { name: 'close_due_months', schedule: EVERY_MINUTE, run: closeDueMonths },
  { name: 'import_page_posts', schedule: EVERY_HOUR, run: importPagePosts },
  { name: 'purge_retained_data', schedule: EVERY_HOUR, run: purgeRetainedData },
  { name: 'send_win_emails', schedule: EVERY_MINUTE, run: sendWinEmails },
  { name: 'delete_expired_photos', schedule: EVERY_MINUTE, run: deleteExpiredPhotos },
  { name: 'delete_expired_sign_in_codes', schedule: EVERY_HOUR, run: deleteExpiredSignInCodes },
  { name: 'delete_expired_sessions', schedule: EVERY_HOUR, run: deleteExpiredSessions },
  { name: 'delete_expired_rate_limits', schedule: EVERY_HOUR, run: deleteExpiredRateLimits },
];
