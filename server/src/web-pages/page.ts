import { promisify } from 'node:util';

import express, { type Response } from 'express';
import { z } from 'zod';

import { APP_NAME } from '../appName.js';
import type { Config } from '../config.js';
import { ApiError } from '../http/errors.js';
import { languageSchema, type Language } from '../http/language.js';
import { LIMITS } from '../limits.js';
import { html, type Markup } from './html.js';
import { renderPreviewTags, type PagePreview } from './previewTags.js';
import { STYLESHEET } from './stylesheet.js';
import { PAGE_TEXTS } from './texts.js';

export const HTML_CONTENT_TYPE = 'text/html';

export const pageQuerySchema = z.object({
  language: languageSchema.optional().describe('Overrides Accept-Language.'),
});

export const parseFormBody = promisify(express.urlencoded({ limit: LIMITS.jsonBodyMaxBytes }));

export interface Page {
  title: string;
  language: Language;
  content: Markup;
  status?: number;
  /** Set for the museum's own content only. Every other page is `noindex`. */
  preview?: PagePreview;
  /** Replaces the accent colour with the remembrance colour. */
  isSensitive?: boolean;
  /** The query parameters that the link to the other language keeps. */
  query?: Record<string, string>;
}

export function formatRateLimitMessage({ details }: ApiError, language: Language): string {
  return PAGE_TEXTS[language].rateLimited(Math.ceil((details?.retryAfterSec ?? 1) / 60));
}

export function sendPage(response: Response, config: Config, page: Page): void {
  const { title, language, content, preview, status = 200 } = page;
  const otherLanguage = language === 'de' ? 'en' : 'de';
  const otherLanguageQuery = new URLSearchParams({ ...page.query, language: otherLanguage });
  const operator = [config.operator.name, config.operator.address, config.operator.email];
  const document = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${APP_NAME}</title>
        ${
          preview
            ? renderPreviewTags(preview, config.publicUrl)
            : html`<meta name="robots" content="noindex" />`
        }
        ${STYLESHEET}
      </head>
      <body class="${page.isSensitive && 'remembrance'}">
        <header class="screen-only">
          <strong>${APP_NAME}</strong>
          <a href="?${otherLanguageQuery.toString()}" lang="${otherLanguage}"
            >${PAGE_TEXTS[otherLanguage].languageName}</a
          >
        </header>
        <main>${content}</main>
        <footer class="screen-only">${operator.filter(Boolean).join(' · ')}</footer>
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

/** Converts an ApiError to a page, and rethrows any other `error`. */
export function createFailurePage(
  error: unknown,
  language: Language,
  subject: 'page' | 'place' | 'tour' | 'walk',
): Page {
  if (!(error instanceof ApiError)) throw error;
  const texts = PAGE_TEXTS[language];
  const { status } = error;
  if (status === 429 || status >= 500) {
    const message = status === 429 ? formatRateLimitMessage(error, language) : texts.unavailable;
    return { ...createMessagePage(language, texts.unavailableTitle, message), status };
  }
  const { notFound, notFoundHelp } = texts[subject];
  return { ...createMessagePage(language, notFound, notFoundHelp), status };
}
