import { getPageLocale, sendPage } from '../../core/web-pages/layout.ts';
import { createRouter } from '../../platform/http/router.ts';
import { renderContactPage } from './contact.ts';
import { renderLegalDocument } from './legal-document.ts';
import { privacyPolicy } from './privacy.ts';
import { terms } from './terms.ts';

export const legalRoutes = createRouter();

legalRoutes.get('/terms', context =>
  sendPage(context, renderLegalDocument(terms, getPageLocale(context)))
);

legalRoutes.get('/privacy', context =>
  sendPage(context, renderLegalDocument(privacyPolicy, getPageLocale(context)))
);

legalRoutes.get('/contact', context =>
  sendPage(
    context,
    renderContactPage(context.var.dependencies.contactEmail, getPageLocale(context))
  )
);
