export const overview = {
  sections: {
    pending: 'Waiting for you',
    gaps: 'To complete',
    collection: 'Collection',
    team: 'Team',
  },
  pending: {
    proposals: 'Proposals',
    corrections: 'Corrections from visitors',
    reportedTours: 'Reported tours',
  },
  gaps: {
    english: 'Stories without English',
    englishFate: 'Fates without English',
    credit: 'Pictures without a credit',
    description: 'Pictures without a description',
    position: 'Positions to check',
  },
  gapsFootnote: 'Each number counts places.',
  anyGap: 'Complete or not',
  confirmPosition: 'The position is right',
  draftCount_one: '1 draft',
  draftCount_other: '{{count}} drafts',
  digest: {
    title: 'Daily email',
    description: 'At most one a day, while something is waiting',
  },
};
