import { compile } from 'html-to-text';

const INLINE_TAGS = 'a|b|i|u|em|strong|span|font|img|sup|sub';
const BLOCK_TAGS = 'p|br|div|ul|ol|li|h[1-6]|table|blockquote|html|body';
// An attribute needs a value, so that "<a oder b>" stays text.
const createTagPattern = (names: string) =>
  new RegExp(String.raw`</?(?:${names})(?:\s+[\w:-]+=[^<>]*)?\s*/?>`, 'i');
const BLOCK_TAG_PATTERN = createTagPattern(BLOCK_TAGS);
const INLINE_TAG_PATTERN = createTagPattern(INLINE_TAGS);
const ENTITY_PATTERN = /&(?:#\d+|#x[\da-f]+|[a-z]{2,8});/i;

const BRACKETED_TEXT_PATTERN = /<([^<>/!?\s]+)(?:[\s/][^<>]*)?>/g;
const CLOSING_TAG_PATTERN = /<\/([\w:-]+)/g;
const KNOWN_NAME_PATTERN = new RegExp(
  `^(?:${INLINE_TAGS}|${BLOCK_TAGS}|hr|wbr|t[dhr]|d[dt])$`,
  'i',
);
const ATTRIBUTE_PATTERN = /\s[\w:-]+=/;

const HEADING_SELECTORS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];

function createConverter(preserveNewlines: boolean) {
  return compile({
    wordwrap: false,
    preserveNewlines,
    limits: { maxDepth: 100 },
    selectors: [
      { selector: 'a', options: { ignoreHref: true } },
      { selector: 'img', format: 'skip' },
      { selector: 'ul', options: { itemPrefix: '• ' } },
      { selector: 'blockquote', format: 'paragraph' },
      { selector: 'tr', format: 'block' },
      ...['td', 'th'].map((selector) => ({
        selector,
        format: 'inlineSurround',
        options: { prefix: '', suffix: ' ' },
      })),
      ...HEADING_SELECTORS.map((selector) => ({ selector, options: { uppercase: false } })),
    ],
  });
}

const convertBlocks = createConverter(false);
const convertInlineMarkup = createConverter(true);

/** Escapes text such as "<unleserlich>" or "<name@example.org>", which would be dropped as a tag. */
function escapeBracketedText(html: string): string {
  const closedNames = new Set([...html.matchAll(CLOSING_TAG_PATTERN)].map(([, name]) => name));
  return html.replace(BRACKETED_TEXT_PATTERN, (text, name: string) => {
    const isTag =
      KNOWN_NAME_PATTERN.test(name) || closedNames.has(name) || ATTRIBUTE_PATTERN.test(text);
    return isTag ? text : text.replace('<', '&lt;');
  });
}

/** Returns HTML as plain text with its paragraphs, and any other text as it is. */
export function convertHtml(text: string): string {
  if (BLOCK_TAG_PATTERN.test(text)) return convertBlocks(escapeBracketedText(text));
  if (INLINE_TAG_PATTERN.test(text)) return convertInlineMarkup(escapeBracketedText(text));
  return ENTITY_PATTERN.test(text) ? convertInlineMarkup(text.replaceAll('<', '&lt;')) : text;
}
