export const legal = {
  titles: { privacy: 'Privacy notice', imprint: 'Imprint', credits: 'Credits and licences' },
  controller: 'Who is responsible',
  operator: 'Operator',
  operatorMissing: 'The operator has not published its contact details yet.',
};
