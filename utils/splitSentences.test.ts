import { splitSentences } from './splitSentences';

test('splits at full stops and line breaks', () => {
  expect(splitSentences('Title\n\nFirst one. Second one!')).toEqual([
    'Title',
    'First one.',
    'Second one!',
  ]);
});

test('keeps German ordinals and short abbreviations in their sentence', () => {
  expect(splitSentences('Am 18. Mai sprach Dr. Blum.')).toHaveLength(1);
});

test('splits a 20,000-character sentence into utterances below 4,000 characters', () => {
  const lengths = splitSentences('word '.repeat(4000)).map((utterance) => utterance.length);
  expect(Math.max(...lengths)).toBeLessThan(4000);
});
