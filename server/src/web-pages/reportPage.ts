import { z } from 'zod';

import type { ServiceContext } from '../context.js';
import { ApiError } from '../http/errors.js';
import type { Language } from '../http/language.js';
import { LIMITS } from '../limits.js';
import { reportInputSchema } from '../tour-reports/schemas.js';
import { reportTour } from '../tour-reports/service.js';
import { createTourNotFoundError } from '../tours/errors.js';
import type { Tour } from '../tours/schemas.js';
import { html } from './html.js';
import { createMessagePage, formatRateLimitMessage, type Page } from './page.js';
import { PAGE_TEXTS } from './texts.js';

/** Accepts any text, so that a mistake returns the form with what was typed. */
export const reportFormSchema = z.object({
  category: z.string().optional(),
  comment: z.string().optional(),
});

type ReportForm = z.infer<typeof reportFormSchema>;

export function createReportFormPage(
  tour: Tour,
  language: Language,
  form: ReportForm = {},
  error: string | null = null,
): Page {
  if (tour.curated) throw createTourNotFoundError();
  const texts = PAGE_TEXTS[language].report;
  const choices = reportInputSchema.shape.category.options.map(
    (category) =>
      html`<label class="choice">
        <input
          type="radio"
          name="category"
          value="${category}"
          required
          ${category === form.category && 'checked'}
        />
        ${texts.categories[category]}
      </label>`,
  );
  const content = html`
    <h1>${texts.title}</h1>
    <p><strong lang="${tour.language}">${tour.title}</strong><br />${texts.introduction}</p>
    <form class="card" method="post" action="?language=${language}">
      <fieldset>
        <legend>${texts.question}</legend>
        ${choices}
      </fieldset>
      <label>
        ${texts.comment}
        <textarea name="comment" rows="5">${form.comment}</textarea>
      </label>
      ${error && html`<p class="error" role="alert">${error}</p>`}
      <button class="button">${texts.send}</button>
    </form>
  `;
  return { title: texts.title, language, content };
}

export async function submitReportForm(
  { pool }: ServiceContext,
  tour: Tour,
  { form, clientAddress }: { form: ReportForm; clientAddress: string },
  language: Language,
): Promise<Page> {
  const texts = PAGE_TEXTS[language].report;
  const createErrorPage = (status: number, message: string) => ({
    ...createReportFormPage(tour, language, form, message),
    status,
  });
  const input = reportInputSchema.safeParse(form);
  if (!input.success) {
    const isCategoryMissing = input.error.issues[0]?.path[0] === 'category';
    const message = isCategoryMissing
      ? texts.chooseCategory
      : texts.tooLong(LIMITS.reasonMaxLength);
    return createErrorPage(400, message);
  }
  try {
    await reportTour(pool, tour.id, input.data, clientAddress);
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'rate_limited') throw error;
    return createErrorPage(error.status, formatRateLimitMessage(error, language));
  }
  return createMessagePage(language, texts.sentTitle, texts.sent);
}
