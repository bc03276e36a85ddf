import type { placeList as english } from '../en/placeList';

export const placeList: typeof english = {
  title: 'Orte',
  create: 'Neuer Ort',
  edit: 'Ort bearbeiten',
  search: 'Titel, Adresse oder ID',
  allTopics: 'Alle Themen',
  inDraftTopic: 'Thema nicht veröffentlicht',
  draftTopic: '{{title}} (Entwurf)',
  status: 'Status',
  anyStatus: 'Jeder Status',
  unsaved: 'Nicht gespeicherte Änderungen',
  empty: {
    title: 'Noch keine Orte',
    message: 'Legen Sie den ersten Ort an oder importieren Sie eine Tabelle.',
  },
  noMatch: {
    title: 'Kein passender Ort',
    message: 'Versuchen Sie weniger Wörter, ein anderes Thema oder einen anderen Status.',
  },
};
