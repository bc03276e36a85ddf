/** Returns `text` in lowercase without diacritics. Römer and ROEMER both become `roemer`. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('\u0308', 'e')
    .replaceAll('ß', 'ss')
    .replace(/\p{M}/gu, '');
}
