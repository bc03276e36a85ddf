export const legal = {
  titles: {
    accessibility: 'Accessibility statement',
    privacy: 'Privacy notice',
    imprint: 'Imprint',
    credits: 'Credits and licences',
  },
  controller: 'Who is responsible',
  feedbackContact: 'Feedback and contact',
  operator: 'Operator',
  operatorMissing: 'The operator has not published its contact details yet.',
};
