import { APP_NAME } from '../appName.js';
import { deriveSummary } from '../places/summary.js';
import { html, type Markup } from './html.js';

/** What search engines and messengers show of a page. Both paths are root-relative. */
export interface PagePreview {
  path: string;
  title: string;
  description: string;
  imagePath: string | null;
}

export function renderPreviewTags(preview: PagePreview, publicUrl: string): Markup {
  const url = publicUrl + preview.path;
  const description = deriveSummary(preview.description);
  return html`
    <link rel="canonical" href="${url}" />
    <meta name="description" content="${description}" />
    <meta property="og:type" content="article" />
    <meta property="og:site_name" content="${APP_NAME}" />
    <meta property="og:url" content="${url}" />
    <meta property="og:title" content="${preview.title}" />
    <meta property="og:description" content="${description}" />
    ${preview.imagePath && html`<meta property="og:image" content="${publicUrl}${preview.imagePath}" />`}
    <meta name="twitter:card" content="${preview.imagePath ? 'summary_large_image' : 'summary'}" />
  `;
}
