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
  newDecisions: { published: '{{count}} neu angenommen', rejected: '{{count}} neu abgelehnt' },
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
  closedDraft: {
    title: 'Nicht gesendete Änderungen',
    approved:
      'Das Museum hat diesen Ort angenommen, bevor Sie Ihre letzten Änderungen gesendet haben. Ändern kann ihn jetzt nur die Redaktion: Geben Sie ihr Ihre Fassung weiter.',
    withdrawn:
      'Dieser Vorschlag wurde zurückgezogen, bevor Sie Ihre letzten Änderungen gesendet haben. Sie können Ihre Fassung in einen neuen Vorschlag kopieren.',
    read: 'Meine Fassung lesen',
    sheetTitle: 'Ihre Fassung',
    share: 'Teilen oder kopieren',
    shareFailed: 'Der Text konnte nicht geteilt werden. Halten Sie ihn zum Kopieren gedrückt.',
    discardMessage: 'Ihre Fassung dieses Vorschlags wird von diesem Gerät entfernt.',
  },
  withdraw: {
    button: 'Vorschlag zurückziehen',
    title: 'Vorschlag zurückziehen?',
    message:
      'Er wird gelöscht, und das Museum sieht ihn nicht mehr. Das lässt sich nicht rückgängig machen.',
    confirm: 'Zurückziehen',
  },
};
