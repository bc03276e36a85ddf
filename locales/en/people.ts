export const people = {
  months:
    'January February March April May June July August September October November December'.split(
      ' ',
    ),
  date: { day: '{{day}}\u00a0{{month}} {{year}}', month: '{{month}} {{year}}', year: '{{year}}' },
  born: { day: 'born {{date}}', month: 'born {{date}}', year: 'born {{date}}' },
  deathDate: 'date of death {{date}}',
  deathYear: 'died {{year}}',
  // Not "née", which is feminine: the data states no gender, and men have birth names too.
  birthName: 'birth name {{name}}',
  names: '{{names}} and {{lastName}}',
  truncatedNames: '{{names}} and {{number}}\u00a0more',
  fate: 'Fate',
  fateIn: { de: 'Fate · in German', en: 'Fate · in English' },
  inscription: 'The original inscription',
  sameAddress: 'Also remembered at this address',
  sameAddressNames: 'Also remembered here: {{names}}',
  spoken: {
    birthName: 'birth name {{name}}',
    years: '{{birthYear}} to {{deathYear}}',
    inscription: 'The inscription reads',
  },
};
