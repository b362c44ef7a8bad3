import { html } from 'hono/html';
import type { PageContent } from '../../core/web-pages/layout.ts';
import type { Locale } from '../../platform/locale.ts';

export type LegalDocument = Record<
  Locale,
  { title: string; sections: [heading: string, text: string][] }
>;

export function renderLegalDocument(document: LegalDocument, locale: Locale): PageContent {
  const { title, sections } = document[locale];
  const body = html`<h1>${title}</h1>
    ${sections.map(
      ([heading, text]) =>
        html`<h2>${heading}</h2>
          <p>${text}</p>`
    )}`;
  return { title, body };
}
