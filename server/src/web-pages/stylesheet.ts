import { FONT_FACE_RULES } from './fonts.js';
import { Markup } from './html.js';

// The colours are the app's.
const BASE_RULES = `
:root {
  color-scheme: light dark;
  --background: #faf7f1; --surface: #fff; --text: #1f1b16; --secondary: #635c52;
  --divider: #e5ddcf; --border: #8c8477; --accent: #856009; --danger: #b3261e;
  --fill: #d4a843; --on-fill: #1a1208; --remembrance: #565b63;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #0b0d11; --surface: #171920; --text: #f5ecd7; --secondary: #b3ab9b;
    --divider: #2c2f36; --border: #6b6f7b; --accent: #d4a843; --danger: #f2857b;
    --remembrance: #c9ced6;
  }
}
.remembrance { --accent: var(--remembrance); --fill: var(--accent); --on-fill: var(--background); }
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 38rem; margin: 0 auto; padding: 1rem 1.25rem 3rem; overflow-wrap: anywhere;
  background: var(--background); color: var(--text); font: 1rem/1.5 system-ui, sans-serif;
}
header { display: flex; justify-content: space-between; align-items: center; margin-bottom: 1rem; }
header strong { font: 700 1.25rem Gelasio, Georgia, serif; }
main { display: flex; flex-direction: column; gap: 1.5rem; }
form, .card { display: grid; gap: 1rem; }
h1, h2 { hyphens: auto; hyphenate-limit-chars: 14; }
h1 { font: 700 2rem/1.2 Gelasio, Georgia, serif; }
p, footer { color: var(--secondary); }
footer { margin-top: 2.5rem; font-size: 0.875rem; }
a { color: var(--accent); font-weight: 600; padding: 0.75rem 0; }
fieldset { padding: 0; border: 0; }
legend { padding: 0; font-weight: 600; }
.choice { display: flex; align-items: center; gap: 0.75rem; font-weight: 400; }
.choice input { flex: none; width: 1.25rem; accent-color: var(--accent); }
label { display: grid; gap: 0.5rem; font-weight: 600; }
input, textarea {
  width: 100%; min-height: 3rem; padding: 0.625rem 1rem; border: 1px solid var(--border);
  border-radius: 12px; background: var(--surface); color: inherit; font: inherit; font-weight: 400;
}
input[aria-invalid='true'] { border-color: var(--danger); }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
.button {
  padding: 0.875rem 1rem; border: 0; border-radius: 14px; background: var(--fill); color: var(--on-fill);
  font: inherit; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer;
}
.button:active { opacity: 0.7; }
.card {
  padding: 1.5rem 1.25rem; border: 1px solid var(--divider); border-radius: 20px;
  background: var(--surface);
}
.overline {
  color: var(--accent); font-size: 0.75rem; font-weight: 700; letter-spacing: 0.12em;
  text-transform: uppercase;
}
.centered { text-align: center; }
.code { color: var(--accent); font-size: min(2.5rem, 11vw); font-weight: 700; letter-spacing: 0.14em; }
.error { color: var(--danger); }
.small { color: var(--secondary); font: 0.875rem/1.4 system-ui, sans-serif; }
.links { display: flex; flex-wrap: wrap; justify-content: center; column-gap: 2rem; }
.notice { padding-left: 0.75rem; border-left: 2px solid var(--accent); font-size: 0.875rem; }
.prose { font: 1.0625rem/1.7 Gelasio, Georgia, serif; }
.prose p, .note p, .question p { color: var(--text); }
:is(.prose, .note, .question) > p + p { margin-top: 0.75em; }
hgroup, section, figure { display: grid; gap: 0.375rem; }`;

const PLACE_RULES = `
figure :is(img, video, audio) { width: 100%; border-radius: 20px; }
figure img { height: auto; max-height: 32rem; object-fit: contain; background: var(--divider); }
.dates { color: var(--text); font: 1.125rem/1.4 Gelasio, Georgia, serif; }
blockquote { text-align: center; }
summary { padding: 0.75rem 0; color: var(--accent); font-weight: 600; cursor: pointer; }
.row {
  display: grid; padding: 0.5rem 0; border-bottom: 1px solid var(--divider); color: var(--text);
  font: 700 1.0625rem/1.7 Gelasio, Georgia, serif; text-decoration: none;
}`;

const ITINERARY_RULES = `
.itinerary > * + *, .itinerary > .screen-only > * + * { margin-top: 1.25rem; }
.heading { display: flex; gap: 1rem; }
.heading hgroup { flex: 1; align-content: start; }
.qr-code { width: min(8rem, 28vw); font-weight: 700; letter-spacing: 0.12em; text-align: center; }
.qr-code:has(svg[width]) { width: auto; }
.qr-code svg { display: block; }
.sketch {
  display: block; width: 100%; border: 1px solid var(--divider); border-radius: 12px;
  background: var(--surface);
}
.sketch polyline, .sketch path { fill: none; stroke-linecap: round; stroke-linejoin: round; }
.leg { stroke: var(--accent); stroke-width: 2.5; }
.straight { stroke-dasharray: 2 6; }
.guide { stroke: var(--secondary); stroke-width: 0.75; }
.legend { fill: var(--secondary); font-size: 11px; text-anchor: end; }
.marker circle { fill: var(--text); stroke: var(--surface); }
.marker text { fill: var(--surface); font-size: 10px; font-weight: 700; text-anchor: middle; }
ol { padding: 0; list-style: none; }
.stop { display: flow-root; margin-top: 1.75rem; padding-left: 2.5rem; break-inside: avoid; }
.stop > :is(div, p) { margin-top: 0.375rem; }
.stop h2 { font: 700 1.125rem/1.55 Gelasio, Georgia, serif; }
.stop h2 a { color: inherit; font: inherit; text-decoration-color: var(--divider); }
.stop img {
  float: right; width: min(7rem, 22vw); aspect-ratio: 1; margin: 0 0 0.5rem 0.75rem;
  border-radius: 12px; object-fit: cover;
}
.stop .prose { font-size: 1rem; line-height: 1.55; }
.number {
  float: left; width: 1.75rem; margin-left: -2.5rem; border-radius: 50%; background: var(--text);
  color: var(--surface); font: 700 0.875rem/1.75rem system-ui, sans-serif; text-align: center;
  print-color-adjust: exact; -webkit-print-color-adjust: exact;
}
.credits { display: grid; gap: 0.25rem; font-size: 0.75rem; line-height: 1.35; }
.note { padding-left: 0.75rem; border-left: 2px solid var(--accent); }
.question { font: 700 1.0625rem/1.45 Gelasio, Georgia, serif; }
.line { clear: both; height: 8.5mm; border-bottom: 1px solid var(--border); line-height: 12mm; }
.sheet-only, .worksheet .page-only { display: none; }
.worksheet .sheet-only { display: block; }`;

const PRINT_RULES = `
@page { size: A4; margin: 14mm 18mm; @bottom-right { content: counter(page); font: 8pt sans-serif; } }
@media print {
  :root { color-scheme: light; --background: #fff; font-size: 10.5pt; }
  body { max-width: none; padding: 0; }
  .screen-only, .page-only { display: none; }
  .sheet-only { display: block; }
  .itinerary > * + *, .stop { margin-top: 4mm; }
  .sketch { max-height: 110mm; }
  .stop > :is(div, p) { margin-top: 0.5mm; }
  .credits { font-size: 7pt; }
  .stop h2 a { text-decoration: none; }
  figure { break-inside: avoid; }
}`;

/** Inlined, so that a page renders with its first response. */
export const STYLESHEET = new Markup(
  `<style>${FONT_FACE_RULES}${BASE_RULES}${PLACE_RULES}${ITINERARY_RULES}${PRINT_RULES}</style>`,
);
