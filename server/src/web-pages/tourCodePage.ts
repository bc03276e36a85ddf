import type { AppContext } from '../context.js';
import { ApiError } from '../http/errors.js';
import type { Language } from '../http/language.js';
import { resolveTourCode } from '../tours/codeLookup.js';
import { createTourNotFoundError } from '../tours/errors.js';
import { tourCodeSchema, type Tour } from '../tours/schemas.js';
import { html } from './html.js';
import { createMessagePage, formatRateLimitMessage, type Page } from './page.js';
import { PAGE_TEXTS } from './texts.js';

function createTourPage(tour: Tour, language: Language): Page {
  const texts = PAGE_TEXTS[language].tourCode;
  const content = html`
    <p class="overline">${texts.overline}</p>
    <h1 lang="${tour.language}">${tour.title}</h1>
    <p>${texts.facts(tour.stopCount, tour.durationMin)}</p>
    <div class="card centered">
      <p>${texts.label}</p>
      <p class="code" translate="no">${tour.code}</p>
      <a class="button" href="stadtspur://tours/code/${tour.code}">${texts.open}</a>
    </div>
    <p>${texts.help}</p>
  `;
  return { title: tour.title, language, content };
}

function createFailurePage(error: unknown, language: Language): Page {
  if (!(error instanceof ApiError)) throw error;
  const texts = PAGE_TEXTS[language].tourCode;
  const page =
    error.code === 'rate_limited'
      ? createMessagePage(language, texts.unavailable, formatRateLimitMessage(error, language))
      : createMessagePage(language, texts.notFound, texts.notFoundHelp);
  return { ...page, status: error.status };
}

export async function loadTourCodePage(
  { pool, manifestCache }: AppContext,
  rawCode: string,
  clientAddress: string,
  language: Language,
): Promise<Page> {
  try {
    const code = tourCodeSchema.safeParse(rawCode).data;
    if (!code) throw createTourNotFoundError();
    const { tour } = await manifestCache.getManifest(
      await resolveTourCode(pool, code, clientAddress),
    );
    return createTourPage(tour, language);
  } catch (error) {
    return createFailurePage(error, language);
  }
}
