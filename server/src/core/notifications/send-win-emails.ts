import { and, eq } from 'drizzle-orm';
import { notifications } from '../../platform/database/schema/notifications.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import type { Locale } from '../../platform/locale.ts';
import type { Email } from '../../platform/mail/mailer.ts';

function writeWinEmail(
  locale: Locale,
  eventTitle: string,
  prize: string | null
): Omit<Email, 'to'> {
  if (locale === 'vi') {
    const claim = prize
      ? `Phần thưởng: ${prize}\nHãy mở Deskglow và chọn địa chỉ nhận giải trong vòng 30 ngày.`
      : 'Mở Deskglow để xem kết quả nhé.';
    return {
      subject: `Bạn đã thắng giải: ${eventTitle}`,
      text: `Chúc mừng bạn đã thắng “${eventTitle}”!\n\n${claim}`,
    };
  }
  const claim = prize
    ? `Your prize: ${prize}\nOpen Deskglow and choose a delivery address within 30 days.`
    : 'Open Deskglow to see the results.';
  return {
    subject: `You won: ${eventTitle}`,
    text: `Congratulations, you won “${eventTitle}”!\n\n${claim}`,
  };
}

/** The row stays locked while sending, so that two processes never send the same email. */
function sendWinEmail({ database, mailer }: Dependencies, notificationId: number): Promise<void> {
  return database.transaction(async transaction => {
    const [win] = await transaction
      .update(notifications)
      .set({ isEmailPending: false })
      .from(users)
      .where(
        and(
          eq(notifications.id, notificationId),
          notifications.isEmailPending,
          eq(users.id, notifications.userId)
        )
      )
      .returning({
        email: users.email,
        locale: users.locale,
        subject: notifications.subject,
        detail: notifications.detail,
      });
    if (win?.email)
      await mailer.send({ to: win.email, ...writeWinEmail(win.locale, win.subject, win.detail) });
  });
}

export async function sendWinEmails(dependencies: Dependencies): Promise<void> {
  const pending = await dependencies.database
    .select({ id: notifications.id })
    .from(notifications)
    .where(eq(notifications.isEmailPending, true));

  for (const { id } of pending) {
    // One refused recipient must not block the others. Its email stays pending.
    await sendWinEmail(dependencies, id).catch((error: unknown) =>
      dependencies.logger.error({ err: error, notificationId: id }, 'Win email failed')
    );
  }
}
