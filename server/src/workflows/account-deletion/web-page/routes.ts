import { sendSignInCode } from '../../../core/sign-in-codes/sign-in-codes.ts';
import { getPageLocale, sendPage } from '../../../core/web-pages/layout.ts';
import { AppError } from '../../../platform/errors.ts';
import { limitBodySize } from '../../../platform/http/body-limit.ts';
import { getClientAddress } from '../../../platform/http/client-address.ts';
import { createRouter } from '../../../platform/http/router.ts';
import { EmailInput } from '../../../platform/http/schemas.ts';
import { deleteAccountWithCode } from './delete-account-with-code.ts';
import { renderCodeStep, renderEmailStep, renderResult } from './steps.ts';

const MAX_FORM_BYTES = 4096;

/** The stores require a way to delete an account without the app. */
export const deletionPageRoutes = createRouter();

deletionPageRoutes.get('/delete-account', context =>
  sendPage(context, renderEmailStep(getPageLocale(context), { email: '' }))
);

// Both steps post to the page's own path, so that its language link works after either.
deletionPageRoutes.post('/delete-account', limitBodySize(MAX_FORM_BYTES), async context => {
  const { dependencies } = context.var;
  const locale = getPageLocale(context);
  const form = new URLSearchParams(await context.req.text());
  const typedEmail = form.get('email') ?? '';
  const code = form.get('code')?.replace(/\s/g, '');

  const email = EmailInput.safeParse(typedEmail).data;
  if (!email) {
    const state = { email: typedEmail, errorCode: 'invalid_email' };
    return sendPage(context, renderEmailStep(locale, state), 400);
  }

  try {
    if (code === undefined) {
      const clientAddress = getClientAddress(context, dependencies.trustedProxyCount);
      await sendSignInCode(dependencies, { email, locale }, clientAddress);
      return await sendPage(context, renderCodeStep(locale, { email }));
    }
    await deleteAccountWithCode(dependencies, { email, code });
    return await sendPage(context, renderResult(locale));
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    if (error.status >= 500) dependencies.logger.error({ err: error }, 'Dependency unavailable');
    const renderStep = error.code === 'code_incorrect' ? renderCodeStep : renderEmailStep;
    return sendPage(context, renderStep(locale, { email, errorCode: error.code }), error.status);
  }
});
