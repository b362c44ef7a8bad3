import { html } from 'hono/html';
import type { Photo } from '../../core/media/photo.ts';
import { type Html, type PageContent, renderStatusPage } from '../../core/web-pages/layout.ts';
import type { Locale } from '../../platform/locale.ts';
import { texts } from './texts.ts';

/** What a share page shows, in the visitor's language. */
export interface SharedContent {
  kind: 'setup' | 'contest' | 'giveaway';
  title: string;
  status: string;
  description: string;
  photo: Photo;
  listTitle: string;
  listItems: { label?: string; text: string }[];
}

interface ShareLink {
  publicUrl: string;
  /** The path that the page and the app's screen have in common, such as `setups/<id>`. */
  path: string;
}

const APP_SCHEME = 'deskglow://';
const MAX_PREVIEW_ITEM_COUNT = 3;

function renderPreviewTags(content: SharedContent, url: string, locale: Locale): Html {
  const { title, status, photo, listItems, kind } = content;
  const description = [
    kind === 'setup' ? content.description : status,
    ...listItems.slice(0, MAX_PREVIEW_ITEM_COUNT).map(item => item.text),
  ].join(' · ');
  const properties = {
    type: 'website',
    site_name: 'Deskglow',
    locale: texts[locale].openGraphLocale,
    url,
    title,
    description,
    image: photo.url,
    'image:width': photo.width,
    'image:height': photo.height,
  };
  return html`${Object.entries(properties).map(
      ([name, value]) => html`<meta property="og:${name}" content="${value}" />`
    )}
    <meta name="description" content="${description}" />
    <meta name="twitter:card" content="summary_large_image" />
    <link rel="canonical" href="${url}" />`;
}

function renderList({ listTitle, listItems }: SharedContent): Html {
  return html`<h2>${listTitle}</h2>
    <ul class="card">
      ${listItems.map(
        ({ label, text }) =>
          html`<li>${label && html`<small>${label}</small>`}<strong>${text}</strong></li>`
      )}
    </ul>`;
}

export function renderSharePage(
  content: SharedContent,
  { publicUrl, path }: ShareLink,
  locale: Locale
): PageContent {
  const { kind, title, status, description, photo, listItems } = content;
  const text = texts[locale];
  const body = html`<img class="cover" src="${photo.url}" alt="${title}" />
    <div class="chips">
      <span class="chip rank">${text[kind]}</span>
      <span class="chip">${status}</span>
    </div>
    <h1>${title}</h1>
    <p>${description}</p>
    <a class="button" href="${APP_SCHEME}${path}">${text.openInApp}</a>
    <p><small>${text.appHint}</small></p>
    ${listItems.length > 0 ? renderList(content) : null}`;
  return { title, body, head: renderPreviewTags(content, `${publicUrl}/share/${path}`, locale) };
}

export function renderNotFoundPage(locale: Locale): PageContent {
  const { notFoundTitle, notFoundMessage, browseGallery } = texts[locale];
  const action = html`<a class="button" href="${APP_SCHEME}gallery">${browseGallery}</a>`;
  return renderStatusPage(notFoundTitle, notFoundMessage, action);
}
