import escapeHtml from 'escape-html';

/** Text that is already valid HTML. */
export class Markup {
  constructor(readonly source: string) {}
}

type Interpolation = Markup | string | number | null;

function renderInterpolation(value: Interpolation = null): string {
  return value instanceof Markup ? value.source : escapeHtml(String(value ?? ''));
}

/** Escapes every interpolated value that is not itself Markup. Null renders as nothing. */
export function html(strings: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return new Markup(
    strings.map((part, index) => part + renderInterpolation(values[index])).join(''),
  );
}
