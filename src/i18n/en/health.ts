export const health = {
  platformNames: { appleHealth: 'Apple Health', healthConnect: 'Health Connect' },
  intro: {
    title: 'You choose what is shared',
    message: 'Nothing goes to or comes from {{platform}} until you turn it on here.',
  },
  types: {
    bloodPressure: 'Blood pressure',
    pulse: 'Pulse',
    weight: 'Weight',
    temperature: 'Temperature',
    water: 'Water',
  },
  write: {
    title: 'Save to {{platform}}',
    descriptions: {
      bloodPressure: 'Top and bottom numbers',
      pulse: 'Saved as heart rate',
      weight: 'Weights from Vitals',
      temperature: 'Body temperature',
      water: 'Every drink you log',
    },
    footer: 'Covers what you log from now on. When you edit or delete an entry, {{platform}} follows.',
  },
  read: {
    title: 'Add from {{platform}}',
    labels: { bloodPressure: 'Blood pressure from a cuff', weight: 'Weight from a scale' },
    description: 'Appears in Vitals',
    footer: 'Starts with the last 30 days, then adds new readings when you open Renday.',
    hiddenDenial:
      'Nothing arriving? Apple Health does not tell Renday when reading is not allowed. {{steps}}',
    lapsed: {
      title: 'Adding is paused',
      message: 'New readings wait in {{platform}}.',
    },
  },
  permission: {
    notAllowed: 'Not allowed',
    allow: 'Allow',
    allowType: 'Allow {{label}}',
    openType: 'Open {{platform}} to allow {{label}}',
    open: 'Open {{platform}}',
    steps: {
      appleHealth: 'In the Health app, tap your picture, then Apps, then Renday.',
      healthConnect: 'In Health Connect, tap App permissions, then Renday.',
    },
  },
  skipped: {
    title: 'Not shared',
    clear: 'Clear this list',
    write: '{{platform}} did not accept this value. It is still in Renday.',
    read: 'Not added, because it is outside what Renday can record.',
  },
  failure: {
    title: 'Sharing is delayed',
    message: 'Your records are safe. Renday tries again the next time you open it.',
  },
  actionFailed: 'That did not work. Check that {{platform}} opens and your phone has free space.',
  unavailable: {
    title: '{{platform}} is not on this device',
    message: 'Renday works fully without it. You can export your records from Settings.',
  },
  needsInstall: {
    title: 'Get {{platform}}',
    message: 'Install or update it to share readings with your other health apps, scale or cuff.',
    action: 'Open Google Play',
  },
  privacy: 'How Renday uses your data',
};
