import type { proposals as english } from '../en/proposals';

export const proposals: typeof english = {
  title: 'Meine Vorschläge',
  signInPrompt: 'Partner des Museums melden sich an, um Orte vorzuschlagen.',
  create: 'Ort vorschlagen',
  continueDraft: 'Entwurf fortsetzen',
  edit: 'Vorschlag bearbeiten',
  editAndResubmit: 'Ändern und neu einreichen',
  emptyTitle: 'Noch keine Vorschläge',
  emptyMessage:
    'Kennen Sie einen Ort, der fehlt? Das Museum prüft jeden Vorschlag, bevor er öffentlich wird.',
  pendingCount: '{{pendingCount}} offen',
  reasonTitle: 'Grund der Ablehnung',
  unsent: 'Änderungen nicht gesendet',
  proposedToday: 'Heute eingereicht',
  proposedYesterday: 'Gestern eingereicht',
  proposedDaysAgo: 'Vor {{dayCount}} Tagen eingereicht',
  proposedOn: 'Eingereicht am {{date}}',
  status: {
    pending: 'Wartet auf Prüfung',
    published: 'Veröffentlicht',
    rejected: 'Abgelehnt',
    archived: 'Archiviert',
  },
  withdraw: {
    button: 'Vorschlag zurückziehen',
    title: 'Vorschlag zurückziehen?',
    message:
      'Er wird gelöscht, und das Museum sieht ihn nicht mehr. Das lässt sich nicht rückgängig machen.',
    confirm: 'Zurückziehen',
  },
};
