import type { answers as english } from '../en/answers';

export const answers: typeof english = {
  title: 'Antworten',
  heading: 'Ihre Antworten',
  introduction:
    'Antworten bleiben auf diesem Gerät, bis Sie sie löschen. Die App sendet sie nie von selbst.',
  fromTeacher: 'Von Ihrer Lehrkraft',
  fromMuseum: 'Eine Frage an Sie',
  placeholder: 'Ihre Antwort bleibt auf dem Gerät',
  edit: 'Öffnet Ihre Antwort zum Schreiben',
  label: 'Ihre Antwort',
  hint: 'Sie bleibt auf diesem Gerät. Am Ende der Tour können Sie Ihre Antworten senden.',
  share: 'Antworten senden',
  shareHeading: 'Antworten zu „{{title}}“',
  unanswered: '(keine Antwort)',
  delete: 'Antworten löschen',
  deleteTitle: 'Diese Antworten löschen?',
  deleteMessage:
    'Es gibt sie nur auf diesem Gerät. Senden Sie sie vorher, falls Sie sie noch brauchen.',
  deleteConfirm: 'Vom Gerät löschen',
  stored_one: 'Auf diesem Gerät liegt eine Antwort zu dieser Tour.',
  stored_other: 'Auf diesem Gerät liegen {{count}} Antworten zu dieser Tour.',
  manage: 'Senden oder löschen',
  emptyTitle: 'Keine Antworten auf diesem Gerät',
  emptyMessage: 'Wenn eine Tour Ihnen eine Frage stellt, erscheint Ihre Antwort hier.',
};
