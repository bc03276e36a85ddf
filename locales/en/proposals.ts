export const proposals = {
  title: 'My proposals',
  signInPrompt: 'Partners of the museum sign in to propose places.',
  create: 'Propose a place',
  continueDraft: 'Continue your draft',
  edit: 'Edit proposal',
  editAndResubmit: 'Edit and resubmit',
  emptyTitle: 'No proposals yet',
  emptyMessage:
    'Do you know a place that is missing? The museum reviews each proposal before visitors see it.',
  pendingCount: '{{pendingCount}} pending',
  newDecisions: { published: '{{count}} newly approved', rejected: '{{count}} newly rejected' },
  reasonTitle: 'Reason for the rejection',
  unsent: 'Changes not sent yet',
  proposedToday: 'Proposed today',
  proposedYesterday: 'Proposed yesterday',
  proposedDaysAgo: 'Proposed {{dayCount}} days ago',
  proposedOn: 'Proposed on {{date}}',
  status: {
    pending: 'Waiting for review',
    published: 'Published',
    rejected: 'Rejected',
    archived: 'Archived',
  },
  closedDraft: {
    title: 'Unsent changes',
    approved:
      'The museum approved this place before you sent your last changes. Only its editors can change it now, so pass your version on to them.',
    withdrawn:
      'This proposal was withdrawn before you sent your last changes. You can copy your version into a new proposal.',
    read: 'Read my version',
    sheetTitle: 'Your version',
    share: 'Share or copy',
    shareFailed: 'The text could not be shared. Touch and hold it to copy it.',
    discardMessage: 'Your version of this proposal is removed from this phone.',
  },
  withdraw: {
    button: 'Withdraw proposal',
    title: 'Withdraw this proposal?',
    message: 'It is deleted, and the museum no longer sees it. This cannot be undone.',
    confirm: 'Withdraw',
  },
};
