import type { corrections as english } from '../en/corrections';

export const corrections: typeof english = {
  suggest: 'Korrektur vorschlagen',
  message:
    'Stimmt etwas nicht, oder fehlt etwas? Nur die Redaktion des Museums liest Ihren Hinweis.',
  text: 'Ihr Hinweis',
  textHint: 'Eine Quelle hilft uns beim Prüfen.',
  textMissing: 'Schreiben Sie, was korrigiert werden soll.',
  email: 'E-Mail-Adresse (freiwillig)',
  emailHint: 'Nur für eine Antwort. Sie wird gelöscht, sobald Ihr Hinweis erledigt ist.',
  send: 'An das Museum senden',
  sent: 'Vielen Dank. Das Museum hat Ihren Hinweis erhalten.',
  title: 'Korrekturen',
  emptyTitle: 'Keine offenen Hinweise',
  emptyMessage: 'Hier erscheint, was Gästen an einem Ort auffällt.',
  done: {
    button: 'Erledigt',
    title: 'Ist dieser Hinweis erledigt?',
    message:
      'Text und E-Mail-Adresse werden gelöscht. Wenn Sie antworten möchten, tun Sie das vorher.',
    confirm: 'Hinweis abschließen',
  },
};
