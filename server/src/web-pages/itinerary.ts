import { APP_NAME } from '../appName.js';
import type { Language } from '../http/language.js';
import type { Tour, TourStop } from '../tours/schemas.js';
import { formatDistance, formatMediaCaption, formatPlaceDates, joinLabels } from './formatters.js';
import { html, renderParagraphs, type Markup } from './html.js';
import { getPlacePath } from './placePage.js';
import { renderRouteSketch } from './routeSketch.js';
import { PAGE_TEXTS } from './texts.js';

const MIN_LABELLED_LEG_M = 10;
const ANSWER_LINE_COUNT = 3;
const NOTE_LINE_COUNT = 2;

/** What a tour and a walk have in common. */
export type Itinerary = Pick<
  Tour,
  | 'title'
  | 'description'
  | 'code'
  | 'language'
  | 'durationMin'
  | 'distanceM'
  | 'isSensitive'
  | 'polyline'
  | 'stops'
>;

interface ItineraryOptions {
  language: Language;
  overline: string;
  /** Shown below the heading on a screen, and never printed. */
  actions: Markup;
  qrCode: Markup;
  /** Shows the printed layout on a screen too. */
  isWorksheet?: boolean;
}

const findImage = ({ place }: TourStop) => place.media.find(({ kind }) => kind === 'image');

function renderStop(tour: Itinerary, stop: TourStop, index: number, language: Language): Markup {
  const texts = PAGE_TEXTS[language];
  const { place, note, question } = stop;
  const image = findImage(stop);
  const legLabel =
    stop.legDistanceM >= MIN_LABELLED_LEG_M &&
    texts.tour.leg(formatDistance(stop.legDistanceM, language), stop.isStraightLeg);
  const otherNames = place.sameAddressPlaces.map(({ title }) => title).join('; ');
  const fate = place.person?.fate;
  const inscription = place.person && place.inscription?.replaceAll('\n', ' / ');
  const personLabel = fate
    ? `${texts.place.fate}: ${fate}`
    : inscription && `${texts.place.inscription}: ${inscription}`;
  const lineCount = question ? ANSWER_LINE_COUNT : NOTE_LINE_COUNT;
  return html`<li class="stop ${place.isSensitive && 'remembrance'}">
    <span class="number">${index + 1}</span>
    ${image && html`<img src="${image.thumbnailUrl ?? image.url}" alt="${image.altText}" />`}
    <h2><a href="${getPlacePath(place.id)}?language=${language}">${place.title}</a></h2>
    <p class="small">
      ${joinLabels(place.person && formatPlaceDates(place, language), place.address, legLabel)}
    </p>
    <div class="prose" lang="${place.contentLanguage}">${renderParagraphs(place.summary)}</div>
    ${personLabel && html`<p class="prose">${personLabel}</p>`}
    ${otherNames && html`<p class="small">${texts.place.sameAddress}: ${otherNames}</p>`}
    ${note && html`<div class="note" lang="${tour.language}">${renderParagraphs(note)}</div>`}
    ${question && html`<div class="question" lang="${tour.language}">${renderParagraphs(question)}</div>`}
    <div class="sheet-only">
      ${Array.from({ length: lineCount }, () => html`<div class="line"></div>`)}
    </div>
  </li>`;
}

/** Gives each credit once, after the numbers of the stops that it covers. */
function renderCredits(stops: TourStop[], language: Language): Markup {
  const texts = PAGE_TEXTS[language];
  const stopNumbersByCredit = new Map<string, number[]>();
  stops.forEach((stop, index) => {
    const image = findImage(stop);
    const caption = image && formatMediaCaption(image);
    for (const credit of [stop.place.credit, caption && `${texts.tour.picture}: ${caption}`]) {
      if (credit)
        stopNumbersByCredit.set(credit, [...(stopNumbersByCredit.get(credit) ?? []), index + 1]);
    }
  });
  const credits = [...stopNumbersByCredit].map(
    ([credit, stopNumbers]) => html`<p><b>${stopNumbers.join(', ')}</b> ${credit}</p>`,
  );
  return html`<div class="credits">
    <h2 class="overline">${texts.tour.sources}</h2>
    ${credits}
    <p>${texts.tour.routeCredit}</p>
  </div>`;
}

/** The stops with a route sketch. It prints as a worksheet. */
export function renderItinerary(tour: Itinerary, options: ItineraryOptions): Markup {
  const { language, overline, actions, qrCode, isWorksheet } = options;
  const texts = PAGE_TEXTS[language].tour;
  const facts = joinLabels(
    texts.duration(tour.durationMin),
    formatDistance(tour.distanceM, language),
    texts.stopCount(tour.stops.length),
  );
  return html`<article class="itinerary ${isWorksheet && 'worksheet'}">
    <div class="heading">
      <hgroup>
        <p class="overline page-only">${overline}</p>
        <p class="overline sheet-only">${APP_NAME} · ${texts.worksheet}</p>
        <h1 lang="${tour.language}">${tour.title}</h1>
        <p>${facts}</p>
        <p class="sheet-only line">${texts.names}</p>
      </hgroup>
      <div class="qr-code sheet-only" translate="no">${qrCode} ${tour.code}</div>
    </div>
    <div class="screen-only">${actions}</div>
    ${tour.description && html`<div class="prose" lang="${tour.language}">${renderParagraphs(tour.description)}</div>`}
    ${tour.isSensitive && html`<p class="notice">${texts.remembrance}</p>`}
    ${renderRouteSketch(tour, language)}
    <ol>
      ${tour.stops.map((stop, index) => renderStop(tour, stop, index, language))}
    </ol>
    ${renderCredits(tour.stops, language)}
  </article>`;
}
