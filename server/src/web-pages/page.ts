import type { Response } from 'express';
import { z } from 'zod';

import { APP_NAME } from '../appName.js';
import type { Config } from '../config.js';
import type { ApiError } from '../http/errors.js';
import { languageSchema, type Language } from '../http/language.js';
import { html, type Markup } from './html.js';
import { STYLESHEET } from './stylesheet.js';
import { PAGE_TEXTS } from './texts.js';

export const HTML_CONTENT_TYPE = 'text/html';

export const pageQuerySchema = z.object({
  language: languageSchema.optional().describe('Overrides Accept-Language.'),
});

export interface Page {
  title: string;
  language: Language;
  content: Markup;
  status?: number;
}

export function formatRateLimitMessage({ details }: ApiError, language: Language): string {
  return PAGE_TEXTS[language].rateLimited(Math.ceil((details?.retryAfterSec ?? 1) / 60));
}

export function sendPage(response: Response, config: Config, page: Page): void {
  const { title, language, content, status = 200 } = page;
  const otherLanguage = language === 'de' ? 'en' : 'de';
  const operator = [config.operator.name, config.operator.address, config.operator.email];
  const document = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · ${APP_NAME}</title>
        ${STYLESHEET}
      </head>
      <body>
        <header>
          <strong>${APP_NAME}</strong>
          <a href="?language=${otherLanguage}" lang="${otherLanguage}"
            >${PAGE_TEXTS[otherLanguage].languageName}</a
          >
        </header>
        <main>${content}</main>
        <footer>${operator.filter(Boolean).join(' · ')}</footer>
      </body>
    </html>`;
  response.status(status).set('Cache-Control', 'no-store').type('html').send(document.source);
}

export function createMessagePage(language: Language, title: string, message: string): Page {
  return {
    title,
    language,
    content: html`<h1>${title}</h1>
      <p>${message}</p>`,
  };
}
