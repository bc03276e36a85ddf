export const users = {
  title: 'People',
  introduction:
    'Every account can build tours. Contributors can also propose places, and editors run all of the museum’s content.',
  add: 'Add a person',
  addHint:
    'They sign in with this address and need no account yet. No email is sent, so let them know.',
  role: 'Role',
  grant: 'Grant role',
  you: 'You',
  groups: { editors: 'Editors', contributors: 'Contributors', banned: 'Barred from publishing' },
  roleDescriptions: {
    contributor: 'Proposes places with text and pictures.',
    editor: 'Reviews proposals, edits all content and manages people.',
  },
  lastEditor: 'The museum needs at least one editor. Make someone else an editor first.',
  banned: 'This account cannot publish tours.',
  removeBan: 'Allow publishing again',
  resign: {
    title: 'Give up your editor role?',
    message: 'You lose access to the museum’s tools at once. Only another editor can give it back.',
    confirm: 'Give up the role',
  },
};
