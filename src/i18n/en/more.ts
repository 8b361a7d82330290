export const more = {
  sections: { care: 'Your care', daily: 'Every day', app: 'App' },
  editProfile: 'Edit profile',
  transplant: {
    empty: 'Evaluation, listing and PRA',
    withChecklist: '{{status}}, checklist {{percent}}%',
  },
  noContacts: 'Add the people you call',
  fluid: { total: '{{total}} today', totalOfLimit: '{{total}} of {{limit}} today' },
  reminders: { next: 'Next: {{time}}', empty: 'Nothing coming up' },
  settings: 'Units, fluid limit and disclaimer',
};
