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

test.each([
  'Hier wohnte Anna Muster geb. Beispiel Jg. 1879',
  'HIER WOHNTE ANNA MUSTER GEB. BEISPIEL GEB. 17.6.1868',
  'Prof. Muster wohnte in der Mainzer Str. 5 bzw. Klapperfeldstr. 8.',
  'Die I.G. Farben (vorm. Gebr. Muster) und der Beispiel e.V. Frankfurt.',
  'Es waren insges. drei Häuser.',
  'Anna Muster geb.\nBeispiel',
])('keeps the abbreviations of %j in one sentence', (text) => {
  expect(splitSentences(text)).toHaveLength(1);
});

test('ends a sentence after a year', () => {
  expect(splitSentences('Es entstand 1848. Heute ist es ein Museum.')).toHaveLength(2);
});

test('ends a sentence after a word that only ends like an abbreviation', () => {
  expect(
    splitSentences('Sie flohen nach Belgien. Dort blieben sie wegen Regen. Dann'),
  ).toHaveLength(3);
});
