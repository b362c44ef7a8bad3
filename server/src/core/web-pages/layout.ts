import type { Context } from 'hono';
import { accepts } from 'hono/accepts';
import { html, raw } from 'hono/html';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { type Locale, LOCALES } from '../../platform/locale.ts';
import { STYLES } from './styles.ts';

/** The `html` tag escapes every interpolated string. */
export type Html = ReturnType<typeof html>;

export interface PageContent {
  title: string;
  body: Html;
  head?: Html;
}

const LOGO = `<svg width="36" height="36" viewBox="0 0 64 64" aria-hidden="true"><rect width="64" height="64" rx="16" fill="#D0F205"/><rect x="14" y="17" width="36" height="21" rx="4" fill="#111"/><path d="M34 20l-7 9h5l-2 6 7-9h-5z" fill="#D0F205"/><rect x="29" y="37" width="6" height="7" fill="#111"/><rect x="10" y="43" width="44" height="5" rx="2.5" fill="#111"/></svg>`;

const FOOTER_LINKS = [
  { path: '/terms', vi: 'Điều khoản', en: 'Terms' },
  { path: '/privacy', vi: 'Quyền riêng tư', en: 'Privacy' },
  { path: '/contact', vi: 'Liên hệ', en: 'Contact' },
  { path: '/delete-account', vi: 'Xoá tài khoản', en: 'Delete account' },
];

const PAGE_HEADERS = {
  // The pages show members' text and need no script.
  'Content-Security-Policy':
    "default-src 'none'; img-src *; font-src 'self'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
  // A cache would keep serving content after it is hidden or deleted.
  'Cache-Control': 'no-store',
};

/** The `lang` query parameter wins over the browser's Accept-Language. */
export function getPageLocale(context: Context): Locale {
  const requested =
    context.req.query('lang') ??
    accepts(context, { header: 'Accept-Language', supports: [...LOCALES], default: 'vi' });
  return requested === 'en' ? 'en' : 'vi';
}

/** A page with one centered message, such as a result or a 404. */
export function renderStatusPage(title: string, message: string, action?: Html): PageContent {
  const body = html`<div class="status">
    ${raw(LOGO)}
    <h1>${title}</h1>
    <p>${message}</p>
    ${action}
  </div>`;
  return { title, body };
}

function renderDocument(locale: Locale, { title, body, head }: PageContent): Html {
  const languageLink =
    locale === 'vi'
      ? html`<a href="?lang=en" lang="en">English</a>`
      : html`<a href="?lang=vi" lang="vi">Tiếng Việt</a>`;
  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Deskglow</title>
        ${head}
        <style>
          ${raw(STYLES)}
        </style>
      </head>
      <body>
        <header>${raw(LOGO)} Deskglow ${languageLink}</header>
        <main>${body}</main>
        <footer>
          ${FOOTER_LINKS.map(link => html`<a href="${link.path}?lang=${locale}">${link[locale]}</a>`)}
        </footer>
      </body>
    </html>`;
}

export function sendPage(
  context: Context,
  content: PageContent,
  status: ContentfulStatusCode = 200
): Response | Promise<Response> {
  return context.html(renderDocument(getPageLocale(context), content), status, PAGE_HEADERS);
}
