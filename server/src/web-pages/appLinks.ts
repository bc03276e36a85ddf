import type { Config } from '../config.js';
import type { Language } from '../http/language.js';
import { html, type Markup } from './html.js';
import { PAGE_TEXTS } from './texts.js';

/** Opens `appPath` in the app, and links to each store whose address is set. */
export function renderAppLinks({ app }: Config, appPath: string, language: Language): Markup {
  const texts = PAGE_TEXTS[language].app;
  const storeLinks = [
    app.appStoreUrl && html`<a href="${app.appStoreUrl}">App Store</a>`,
    app.playStoreUrl && html`<a href="${app.playStoreUrl}">Google Play</a>`,
  ].filter(Boolean);
  return html`
    <a class="button" href="stadtspur://${appPath}">${texts.open}</a>
    <p class="small">${texts.help}</p>
    ${storeLinks.length > 0 && html`<p class="links">${storeLinks}</p>`}
  `;
}
