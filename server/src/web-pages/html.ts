import escapeHtml from 'escape-html';

/** Text that is already valid HTML. */
export class Markup {
  constructor(readonly source: string) {}
}

type Interpolation = Markup | string | number | false | null | undefined | Interpolation[];

function renderInterpolation(value: Interpolation): string {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderInterpolation).join('');
  return value === false ? '' : escapeHtml(String(value ?? ''));
}

/** Escapes every interpolated value that is not Markup. False, null and undefined render nothing. */
export function html(strings: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return new Markup(
    strings.map((part, index) => part + renderInterpolation(values[index])).join(''),
  );
}

/** Converts plain text, in which a blank line separates paragraphs, and keeps its line breaks. */
export function renderParagraphs(text: string | null | undefined): Markup[] {
  const paragraphs = (text ?? '').split(/\n\s*\n/).filter((paragraph) => paragraph.trim());
  return paragraphs.map((paragraph) => {
    const lines = paragraph.split('\n').map((line, index) => [index > 0 && html`<br />`, line]);
    return html`<p>${lines}</p>`;
  });
}
