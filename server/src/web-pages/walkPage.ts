import type { ServiceContext } from '../context.js';
import type { Language } from '../http/language.js';
import { parseInput } from '../http/validation.js';
import { createWalk } from '../walks/orderPlaces.js';
import { enqueueWalk } from '../walks/routes.js';
import { walkRequestSchema } from '../walks/schemas.js';
import { renderAppLinks } from './appLinks.js';
import { html } from './html.js';
import { renderItinerary } from './itinerary.js';
import type { Page } from './page.js';
import { renderSizedQrCode } from './qrCode.js';
import { PAGE_TEXTS } from './texts.js';

/** `placeList` holds the place IDs in walking order, separated by commas. Nothing is stored. */
export async function loadWalkPage(
  { config, pool, routingEngine }: ServiceContext,
  placeList: string,
  language: Language,
  signal: AbortSignal,
): Promise<Page> {
  const texts = PAGE_TEXTS[language].walk;
  const input = { placeIds: placeList.split(','), keepsOrder: true };
  const request = parseInput(walkRequestSchema, input, 'query');
  const options = { routingEngine, isRoundTrip: false, language, signal, legCache: new Map() };
  const walk = await enqueueWalk(() => createWalk(pool, request, options), { signal });

  const path = `w?places=${request.placeIds.join(',')}`;
  const missingCount = walk.unavailablePlaceIds.length;
  const actions = html`
    <div class="card centered">${renderAppLinks(config, path, language)}</div>
    ${missingCount > 0 && html`<p class="notice">${texts.missingPlaces(missingCount)}</p>`}
  `;
  const qrCode = await renderSizedQrCode(`${config.publicUrl}/${path}`);
  const content = renderItinerary(
    { ...walk, title: texts.title(config.city.name), description: '', code: null },
    { language, overline: texts.overline, actions, qrCode },
  );
  return { title: texts.title(config.city.name), language, content, isSensitive: walk.isSensitive };
}
