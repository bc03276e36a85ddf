import type { legal as english } from '../en/legal';

export const legal: typeof english = {
  titles: {
    accessibility: 'Barrierefreiheit',
    privacy: 'Datenschutz',
    imprint: 'Impressum',
    credits: 'Quellen und Lizenzen',
  },
  controller: 'Verantwortliche Stelle',
  feedbackContact: 'Feedback und Kontakt',
  operator: 'Anbieter',
  operatorMissing: 'Der Anbieter hat seine Kontaktdaten noch nicht hinterlegt.',
};
