import { Markup } from './html.js';

/** The app's colours, inlined so that a page is one request. */
export const STYLESHEET = new Markup(`<style>
:root {
  color-scheme: light dark;
  --background: #faf7f1; --surface: #fff; --text: #1f1b16; --secondary: #635c52;
  --divider: #e5ddcf; --border: #8c8477; --accent: #856009; --danger: #b3261e;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b0d11; --surface: #171920; --text: #f5ecd7; --secondary: #b3ab9b;
    --divider: #2c2f36; --border: #6b6f7b; --accent: #d4a843; --danger: #f2857b;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 30rem; margin: 0 auto; padding: 1rem 1.25rem 3rem; overflow-wrap: anywhere;
  background: var(--background); color: var(--text); font: 1rem/1.5 system-ui, sans-serif;
}
header { display: flex; justify-content: space-between; align-items: center; margin-bottom: 2rem; }
header strong { font: 700 1.25rem Georgia, serif; }
main, form, .card { display: grid; gap: 1rem; }
h1 { font: 700 2rem/1.2 Georgia, serif; }
p, footer { color: var(--secondary); }
footer { margin-top: 2.5rem; font-size: 0.875rem; }
a { color: var(--accent); font-weight: 600; padding: 0.75rem 0; }
label { display: grid; gap: 0.5rem; font-weight: 600; }
input {
  width: 100%; min-height: 3rem; padding: 0 1rem; border: 1px solid var(--border);
  border-radius: 12px; background: var(--surface); color: inherit; font: inherit; font-weight: 400;
}
input[aria-invalid='true'] { border-color: var(--danger); }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
.button {
  padding: 0.875rem 1rem; border: 0; border-radius: 14px; background: #d4a843; color: #1a1208;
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
.code { color: var(--accent); font-size: min(3rem, 12vw); font-weight: 700; letter-spacing: 0.14em; }
.error { color: var(--danger); }
</style>`);
