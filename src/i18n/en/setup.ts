export const setup = {
  continue: 'Continue',
  progress: 'Step {{position}} of {{total}}',
  position: '{{position}} of {{total}}',
  welcome: {
    title: 'Welcome to Renday',
    message: 'Your dialysis and transplant log.',
    logging: { title: 'Quick to log', message: 'A drink takes one tap, a session two.' },
    trends: { title: 'Trends and reminders', message: 'See your week and know what is next.' },
    privacy: { title: 'Private to you', message: 'No account, no ads, no tracking.' },
    start: 'Get started',
    joinSync: 'Join sync',
  },
  name: {
    title: 'What is your name?',
    message: 'It appears on Home and on reports that you choose to share.',
  },
  modality: {
    title: 'What kind of dialysis?',
    message: 'Choose the kind you do most. You can still log the others.',
  },
  units: {
    title: 'Which units do you use?',
    message: 'You can change this at any time in Settings.',
  },
  fluidLimit: {
    title: 'Do you have a fluid limit?',
    message: 'Enter the amount your care team gave you, or leave it blank.',
    perDay: '{{unit}} a day',
  },
  disclaimer: {
    title: 'Before you start',
    accept: 'I understand and accept',
    notAccepted: 'Accept to finish setup.',
    start: 'Finish setup',
    trial_one: 'Your free trial runs for {{count}} day. You pay only if you choose a plan.',
    trial_other: 'Your free trial runs for {{count}} days. You pay only if you choose a plan.',
  },
};
