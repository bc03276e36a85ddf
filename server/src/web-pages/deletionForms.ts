import type { Language } from '../http/language.js';
import { html } from './html.js';
import type { Page } from './page.js';
import { PAGE_TEXTS } from './texts.js';

const renderError = (error: string | null) =>
  error === null ? null : html`<p id="error" class="error" role="alert">${error}</p>`;

const renderErrorAttributes = (error: string | null) =>
  error === null ? null : html`aria-invalid="true" aria-describedby="error"`;

export function createEmailFormPage(
  language: Language,
  email = '',
  error: string | null = null,
): Page {
  const texts = PAGE_TEXTS[language].deletion;
  const content = html`
    <h1>${texts.title}</h1>
    <p>${texts.introduction}</p>
    <form class="card" method="post" action="?language=${language}">
      <label>
        ${texts.emailLabel}
        <input
          name="email"
          type="email"
          autocomplete="email"
          value="${email}"
          required
          ${renderErrorAttributes(error)}
        />
      </label>
      ${renderError(error)}
      <button class="button">${texts.sendCode}</button>
    </form>
    <p>${texts.inApp}</p>
  `;
  return { title: texts.title, language, content };
}

export function createCodeFormPage(
  language: Language,
  email: string,
  error: string | null = null,
): Page {
  const texts = PAGE_TEXTS[language].deletion;
  const content = html`
    <h1>${texts.codeTitle}</h1>
    <p>${texts.codeSent(email)}</p>
    <form class="card" method="post" action="?language=${language}">
      <input name="email" type="hidden" value="${email}" />
      <label>
        ${texts.codeLabel}
        <input
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          required
          ${renderErrorAttributes(error)}
        />
      </label>
      ${renderError(error)}
      <button class="button">${texts.confirm}</button>
    </form>
    <a class="centered" href="?language=${language}">${texts.restart}</a>
  `;
  return { title: texts.title, language, content };
}
