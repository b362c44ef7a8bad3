import type { Context } from 'hono';
import { accepts } from 'hono/accepts';
import { html, raw } from 'hono/html';
import { type Locale, LOCALES } from '../../platform/locale.ts';

export type Html = ReturnType<typeof html>;

const STYLES = `
  :root { color-scheme: light dark; --background: #fff; --text: #111; --muted: #666; --border: #e9e9e9; --accent: #596b00; }
  @media (prefers-color-scheme: dark) {
    :root { --background: #000; --text: #fff; --muted: #aaa; --border: #333; --accent: #d0f205; }
  }
  body { margin: 0 auto; max-width: 40rem; padding: 1rem 1rem 3rem; background: var(--background); color: var(--text);
    font: 1rem/1.55 'Be Vietnam Pro', system-ui, sans-serif; overflow-wrap: anywhere; }
  header { display: flex; align-items: center; gap: 0.625rem; font-weight: 800; }
  header a { margin-left: auto; font-weight: 600; }
  h1 { font-size: 1.625rem; margin: 1.5rem 0 0.5rem; }
  h2 { font-size: 1rem; margin: 1.5rem 0 0.25rem; }
  p { margin: 0 0 0.75rem; color: var(--muted); }
  a { color: var(--accent); }
`;

const LOGO = `<svg width="36" height="36" viewBox="0 0 64 64" aria-hidden="true"><rect width="64" height="64" rx="16" fill="#D0F205"/><rect x="14" y="17" width="36" height="21" rx="4" fill="#111"/><path d="M34 20l-7 9h5l-2 6 7-9h-5z" fill="#D0F205"/><rect x="29" y="37" width="6" height="7" fill="#111"/><rect x="10" y="43" width="44" height="5" rx="2.5" fill="#111"/></svg>`;

/** The `lang` query parameter wins over the browser's Accept-Language. */
export function getPageLocale(context: Context): Locale {
  const requested =
    context.req.query('lang') ??
    accepts(context, { header: 'Accept-Language', supports: [...LOCALES], default: 'vi' });
  return requested === 'en' ? 'en' : 'vi';
}

interface PageContent {
  locale: Locale;
  title: string;
  body: Html;
  head?: Html;
}

/** The `html` tag escapes every interpolated string. */
export function renderPage({ locale, title, body, head }: PageContent): Html {
  const languageLink =
    locale === 'vi'
      ? html`<a href="?lang=en">English</a>`
      : html`<a href="?lang=vi">Tiếng Việt</a>`;
  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Deskglow</title>
        <style>
          ${raw(STYLES)}
        </style>
        ${head}
      </head>
      <body>
        <header>${raw(LOGO)} Deskglow ${languageLink}</header>
        <main>${body}</main>
      </body>
    </html>`;
}
