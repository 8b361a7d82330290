export const home = {
  greeting: 'Hello, {{name}}',
  trial_one: '{{date}}. Free trial: {{count}} day left',
  trial_other: '{{date}}. Free trial: {{count}} days left',
  settings: 'Settings',
};
