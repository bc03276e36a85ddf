const DERIVED_SUMMARY_MAX_LENGTH = 200;

/** Returns the start of `body`'s first paragraph, cut at a word boundary if it is too long. */
export function deriveSummary(body: string): string {
  const [firstParagraph = ''] = body.split(/\n\s*\n/, 1);
  const text = firstParagraph.replace(/\s+/g, ' ');
  if (text.length <= DERIVED_SUMMARY_MAX_LENGTH) return text;
  const excerpt = text.slice(0, DERIVED_SUMMARY_MAX_LENGTH).replace(/[,;:]? \S*$/, '');
  return `${excerpt.toWellFormed()} …`;
}
