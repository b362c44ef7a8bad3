import { getPageLocale } from '../../core/web-pages/layout.ts';
import { createRouter } from '../../platform/http/router.ts';
import { renderLegalDocument } from './legal-document.ts';
import { privacyPolicy } from './privacy.ts';
import { terms } from './terms.ts';

export const legalRoutes = createRouter();

legalRoutes.get('/terms', context =>
  context.html(renderLegalDocument(terms, getPageLocale(context)))
);

legalRoutes.get('/privacy', context =>
  context.html(renderLegalDocument(privacyPolicy, getPageLocale(context)))
);
