import type { AppContext } from '../context.js';
import type { Language } from '../http/language.js';
import { normalizedIdSchema } from '../http/schemas.js';
import { resolveTourCode } from '../tours/codeLookup.js';
import { createTourNotFoundError } from '../tours/errors.js';
import { tourCodeSchema, type Tour } from '../tours/schemas.js';
import { renderAppLinks } from './appLinks.js';
import { html } from './html.js';
import { renderItinerary } from './itinerary.js';
import type { Page } from './page.js';
import { renderQrCode } from './qrCode.js';
import { PAGE_TEXTS } from './texts.js';

const getTourReference = ({ code, id }: Tour) => code ?? id;

const getTourPath = (tour: Tour) => `/t/${getTourReference(tour)}`;

/** `reference` is an educator's code, or the ID of a tour. */
export async function getReferencedTour(
  { pool, manifestCache }: AppContext,
  reference: string,
  clientAddress: string,
): Promise<Tour> {
  const code = tourCodeSchema.safeParse(reference).data;
  if (!code) throw createTourNotFoundError();
  const tourId =
    normalizedIdSchema.safeParse(reference).data ??
    (await resolveTourCode(pool, code, clientAddress));
  return (await manifestCache.getManifest(tourId)).tour;
}

export async function createTourPage(
  { config }: AppContext,
  tour: Tour,
  language: Language,
): Promise<Page> {
  const texts = PAGE_TEXTS[language].tour;
  const { title, code, curated, isSensitive } = tour;
  const path = getTourPath(tour);
  const actions = html`<div class="card centered">
    ${
      code &&
      html`<div>
        <p class="small">${texts.codeLabel}</p>
        <p class="code" translate="no">${code}</p>
      </div>`
    }
    ${renderAppLinks(config, code ? `tours/code/${code}` : `tours/${tour.id}`, language)}
  </div>`;
  const content = html`
    ${renderItinerary(tour, {
      language,
      overline: curated ? texts.curatedOverline : texts.educatorOverline,
      actions,
      qrCode: await renderQrCode(config.publicUrl + path),
    })}
    <p class="links screen-only">
      <a href="/worksheets/${getTourReference(tour)}?language=${language}">${texts.worksheet}</a>
      ${code && html`<a href="/reports/${code}?language=${language}">${PAGE_TEXTS[language].report.title}</a>`}
    </p>
  `;
  const preview = { path, title, description: tour.description, imagePath: tour.coverUrl };
  return { title, language, content, isSensitive, preview: curated ? preview : undefined };
}

export async function createWorksheetPage(
  { config }: AppContext,
  tour: Tour,
  language: Language,
): Promise<Page> {
  const texts = PAGE_TEXTS[language].tour;
  const content = renderItinerary(tour, {
    language,
    overline: texts.worksheet,
    actions: html`<p class="notice">${texts.printHelp}</p>`,
    qrCode: await renderQrCode(config.publicUrl + getTourPath(tour)),
    isWorksheet: true,
  });
  return { title: tour.title, language, content, isSensitive: tour.isSensitive };
}
