import type { ServiceContext } from '../context.js';
import type { Language } from '../http/language.js';
import { normalizedIdSchema } from '../http/schemas.js';
import type { Media } from '../media/schemas.js';
import { createPlaceNotFoundError } from '../places/errors.js';
import { getPublishedPlace } from '../places/queries.js';
import type { Place } from '../places/schemas.js';
import { listPublishedTopics } from '../topics/queries.js';
import { renderAppLinks } from './appLinks.js';
import { formatLifeDates, formatMediaCaption, formatPlaceDates, joinLabels } from './formatters.js';
import { html, renderParagraphs, type Markup } from './html.js';
import type { Page } from './page.js';
import { PAGE_TEXTS } from './texts.js';

export const getPlacePath = (placeId: string) => `/p/${placeId}`;

function renderMediaElement({ kind, url, altText, width, height }: Media, index: number): Markup {
  if (kind === 'audio') return html`<audio controls preload="none" src="${url}"></audio>`;
  if (kind === 'video') return html`<video controls preload="none" src="${url}"></video>`;
  return html`<img
    src="${url}"
    alt="${altText}"
    width="${width}"
    height="${height}"
    loading="${index === 0 ? 'eager' : 'lazy'}"
  />`;
}

const renderFigure = (media: Media, index: number) =>
  html`<figure>
    ${renderMediaElement(media, index)}
    <figcaption class="small">${formatMediaCaption(media)}</figcaption>
  </figure>`;

const renderSection = (heading: string, content: Markup | Markup[]) =>
  html`<section>
    <h2 class="overline">${heading}</h2>
    ${content}
  </section>`;

const renderProse = (text: string, language: Language | null) =>
  html`<div class="prose" lang="${language}">${renderParagraphs(text)}</div>`;

function renderLink(path: string, title: string, detail: string | null): Markup {
  return html`<a class="row" href="${path}">${title} <span class="small">${detail}</span></a>`;
}

function renderTexts(place: Place, language: Language): Markup {
  const texts = PAGE_TEXTS[language].place;
  const { person, inscription, contentLanguage, easyLanguageBody } = place;
  const text = place.body || place.summary;
  // An imported summary often repeats the inscription or the fate.
  const hasOwnText = text !== '' && text !== inscription && text !== person?.fate;
  return html`
    ${
      inscription &&
      renderSection(
        texts.inscription,
        html`<blockquote class="card prose" translate="no">
          ${renderParagraphs(inscription)}
        </blockquote>`,
      )
    }
    ${person?.fate && renderSection(texts.fate, renderProse(person.fate, person.fateLanguage))}
    ${hasOwnText && contentLanguage !== language && html`<p class="small">${texts.otherLanguage}</p>`}
    ${hasOwnText && renderProse(text, contentLanguage)}
    ${
      easyLanguageBody &&
      html`<details>
        <summary lang="de">Leichte Sprache</summary>
        ${renderProse(easyLanguageBody, 'de')}
      </details>`
    }
  `;
}

function renderReferences(place: Place, language: Language): Markup {
  const texts = PAGE_TEXTS[language].place;
  const { credit, sourceUrl } = place;
  const personLinks = place.sameAddressPlaces.map(({ id, title, birthYear, deathYear }) =>
    renderLink(
      `${getPlacePath(id)}?language=${language}`,
      title,
      formatLifeDates(birthYear, deathYear, language),
    ),
  );
  const tourLinks = place.tours.map(({ id, title, durationMin }) =>
    renderLink(
      `/t/${id}?language=${language}`,
      title,
      PAGE_TEXTS[language].tour.duration(durationMin),
    ),
  );
  const source = html`${credit && html`<p class="small">${credit}</p>`}
  ${sourceUrl && html`<a href="${sourceUrl}" rel="noreferrer">${texts.openSource}</a>`}`;
  return html`
    ${personLinks.length > 0 && renderSection(texts.sameAddress, personLinks)}
    ${tourLinks.length > 0 && renderSection(texts.tours, tourLinks)}
    ${place.isSensitive && html`<p class="notice">${texts.remembrance}</p>`}
    ${(credit || sourceUrl) && renderSection(texts.source, source)}
  `;
}

export async function loadPlacePage(
  context: ServiceContext,
  rawId: string,
  language: Language,
): Promise<Page> {
  const placeId = normalizedIdSchema.safeParse(rawId).data;
  if (!placeId) throw createPlaceNotFoundError(rawId);
  const place = await getPublishedPlace(context.pool, placeId, language);
  const topics = await listPublishedTopics(context.pool, language);
  const topic = topics.find(({ id }) => id === place.topicId);
  const category = topic?.categories.find(({ key }) => key === place.category);
  const { title, person, address, media } = place;
  const dates = formatPlaceDates(place, language);
  const birthName = person?.birthName && !title.includes(person.birthName) && person.birthName;
  const cover = media.find(({ kind }) => kind === 'image');

  const content = html`
    ${cover && renderFigure(cover, 0)}
    <hgroup>
      <p class="overline">${joinLabels(topic?.shortTitle, category?.name)}</p>
      <h1>${title}</h1>
      ${birthName && html`<p class="dates">${PAGE_TEXTS[language].place.birthName(birthName)}</p>`}
      ${dates && html`<p class="dates">${dates}</p>`} ${address && html`<p>${address}</p>`}
    </hgroup>
    ${renderTexts(place, language)}
    ${media.map((item, index) => item !== cover && renderFigure(item, index))}
    ${renderReferences(place, language)}
    <aside class="card centered screen-only">
      ${renderAppLinks(context.config, `places/${place.id}`, language)}
    </aside>
  `;
  const preview = {
    path: getPlacePath(place.id),
    title: person ? joinLabels(title, dates) : title,
    description: place.summary || joinLabels(category?.name, address),
    imagePath: cover?.url ?? null,
  };
  return { title, language, content, preview, isSensitive: place.isSensitive };
}
