import type { topicPreview as english } from '../en/topicPreview';

export const topicPreview: typeof english = {
  start: 'Vorschau ansehen',
  bar: 'Interne Vorschau: {{title}}',
  end: 'Beenden',
  endLabel: 'Vorschau beenden',
  tourNotice:
    'Dieses Thema ist ein Entwurf. Veröffentlichen Sie die Tour, wenn sie fertig ist: Sichtbar wird sie erst mit dem Thema.',
  startNotice:
    'Starten, laden und teilen lässt sich diese Tour, sobald ihr Thema veröffentlicht ist.',
};
