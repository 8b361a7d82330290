export const widgets = {
  fluid: { paused: 'Logging is paused', failed: 'Last tap not saved' },
  dose: {
    title: 'Next dose',
    none: 'None due',
    noneDetail: 'Nothing coming up',
    count_one: '{{count}} medication',
    count_other: '{{count}} medications',
    due: 'Due now',
  },
  appointment: {
    title: 'Next appointment',
    none: 'None yet',
    noneDetail: 'Tap to add one',
    private: 'Appointment',
  },
  openApp: { title: 'Open Renday', outdated: 'to bring this up to date', notSetUp: 'to get started' },
  settings: {
    title: 'Widgets and watch',
    subtitle: 'Renday at a glance',
    preview: 'Home screen widgets',
    howTo: 'To add one, touch and hold your home screen, choose to add a widget, then look for Renday.',
    details: 'Names on widgets',
    detailsShown: 'Shown, as in reminders',
    detailsHidden: 'Hidden until you turn on details in reminders',
    failed: 'Your widgets could not be updated',
  },
};
