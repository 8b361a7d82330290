export const more = {
  sections: { care: 'Your care', daily: 'Every day', app: 'App' },
  editProfile: 'Edit profile',
  transplant: {
    title: 'Transplant',
    empty: 'Evaluation, listing and PRA',
    withChecklist: '{{status}}, checklist {{percent}}%',
  },
  careTeam: {
    title: 'Care team',
    empty: 'Add the people you call',
    count_one: '{{count}} contact',
    count_other: '{{count}} contacts',
  },
  fluid: { total: '{{total}} today', totalOfLimit: '{{total}} of {{limit}} today' },
  reminders: { next: 'Next: {{time}}', empty: 'Nothing coming up' },
  settings: 'Units, fluid limit and disclaimer',
};
