import { html } from 'hono/html';
import { type Html, type PageContent, renderStatusPage } from '../../../core/web-pages/layout.ts';
import type { Locale } from '../../../platform/locale.ts';
import { texts } from './texts.ts';

interface FormState {
  email: string;
  errorCode?: string;
}

function renderError(locale: Locale, errorCode: string | undefined): Html | null {
  if (!errorCode) return null;
  const { errors, unexpectedError } = texts[locale];
  return html`<p class="error" role="alert">${errors[errorCode] ?? unexpectedError}</p>`;
}

function renderStep(locale: Locale, fields: Html): PageContent {
  const text = texts[locale];
  const body = html`<h1>${text.title}</h1>
    <p>${text.warning}</p>
    <ul class="card">
      ${text.losses.map(loss => html`<li>${loss}</li>`)}
    </ul>
    <form method="post" action="?lang=${locale}">${fields}</form>`;
  return { title: text.title, body };
}

export function renderEmailStep(locale: Locale, { email, errorCode }: FormState): PageContent {
  const text = texts[locale];
  return renderStep(
    locale,
    html`<p>${text.emailHint}</p>
      <label for="email">Email</label>
      <input id="email" name="email" type="email" autocomplete="email" value="${email}" required />
      ${renderError(locale, errorCode)}
      <button class="button">${text.sendCode}</button>`
  );
}

export function renderCodeStep(locale: Locale, { email, errorCode }: FormState): PageContent {
  const text = texts[locale];
  return renderStep(
    locale,
    html`<p>${text.formatCodeHint(email)}</p>
      <input name="email" type="hidden" value="${email}" />
      <label for="code">${text.code}</label>
      <input
        id="code"
        name="code"
        inputmode="numeric"
        autocomplete="one-time-code"
        required
        autofocus
      />
      ${renderError(locale, errorCode)}
      <button class="button danger">${text.confirm}</button>
      <a class="button text" href="?lang=${locale}">${text.restart}</a>`
  );
}

export function renderResult(locale: Locale): PageContent {
  return renderStatusPage(texts[locale].resultTitle, texts[locale].resultMessage);
}
