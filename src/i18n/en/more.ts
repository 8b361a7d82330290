export const more = {
  sections: { care: 'Your care', daily: 'Every day', app: 'App' },
  editProfile: 'Edit profile',
  transplant: {
    empty: 'Evaluation, listing and PRA',
    withChecklist: '{{status}}, checklist {{percent}}%',
  },
  noContacts: 'Add the people you call',
  reports: 'Share, print or export your records',
  fluid: { total: '{{total}} today', totalOfLimit: '{{total}} of {{limit}} today' },
  next: 'Next: {{time}}',
  nothingNext: 'Nothing coming up',
  noAppointments: 'Visits, lab draws and treatments',
  settings: 'Units, fluid limit and disclaimer',
};
