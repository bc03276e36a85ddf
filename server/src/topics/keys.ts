import { foldText } from '../foldText.js';

const MAX_STEM_LENGTH = 60;

/** Derives a key from `name` that is not in `takenKeys`, and adds it to them. */
export function reserveKey(
  name: { de: string | null; en: string | null },
  takenKeys: Set<string>,
): string {
  const words = foldText(name.en ?? name.de ?? '')
    .slice(0, MAX_STEM_LENGTH)
    .match(/[a-z0-9]+/g);
  const stem = words?.join('-') ?? 'key';
  let key = stem;
  for (let suffix = 2; takenKeys.has(key); suffix += 1) key = `${stem}-${suffix}`;
  takenKeys.add(key);
  return key;
}
