export const settings = {
  title: 'Settings',
  sections: {
    profile: 'About you',
    app: 'App',
    connections: 'Connections',
    data: 'Your data',
    notices: 'Good to know',
    about: 'About Renday',
  },
  profile: {
    title: 'About you',
    saved: 'Profile updated',
    name: 'Name',
    nameRequired: 'Enter your name.',
    modality: 'Dialysis',
    modalityRequired: 'Choose the one that fits best.',
    modalityDescriptions: {
      pdManual: 'Peritoneal, by hand (CAPD)',
      pdCycler: 'Peritoneal, by machine (APD)',
      homeHd: 'On your own machine',
      clinicHd: 'At a clinic or hospital',
      none: 'Not yet, or after a transplant',
    },
  },
  units: {
    title: 'Units',
    saved: 'Units updated',
    metric: 'Metric',
    imperial: 'Imperial',
    list: '{{weight}}, {{temperature}}, {{drink}}',
    keepDrinksInMl: 'Keep drinks in mL',
    keepDrinksInMlHint: 'For a fluid limit given in mL or liters.',
    dialysisNote: 'Dialysis volumes are always in mL.',
  },
  fluidLimit: {
    title: 'Fluid limit',
    message: 'A change applies from today. Earlier days keep the limit they had.',
    saved: 'Fluid limit updated',
    label: 'Daily limit',
    hint: 'Leave it blank for no limit.',
    none: 'No limit',
    perDay: '{{limit}} a day',
    unusual: 'Is this right? That is very little for a whole day.',
  },
  remindersSubtitle: 'Times and lock screen details',
  appearance: {
    title: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
    descriptions: { system: 'Follows your phone', light: 'Always light', dark: 'Always dark' },
  },
  connections: {
    on: 'On',
    off: 'Off',
    needsAttention: 'Needs attention',
  },
  version: 'Version',
  unreadable: {
    title_one: '{{count}} record could not be read',
    title_other: '{{count}} records could not be read',
    message:
      'Renday keeps unreadable records but leaves them out of lists, reports and exports. Restoring an earlier export may bring them back.',
  },
  accessibility: {
    title: 'Accessibility',
    summary: 'Renday follows the accessibility settings of your phone. There is nothing to turn on here.',
    textSize: {
      title: 'Larger text',
      message: 'Text grows with your phone’s text size, up to twice as large, and rows rearrange to fit.',
    },
    screenReader: {
      title: 'VoiceOver and TalkBack',
      message: 'Every control has a name. The fluid ring and the charts have a spoken summary.',
    },
    voiceControl: {
      title: 'Voice control',
      message: 'Say the name of a button, such as “Log vitals” or “Save”.',
    },
    oneHand: {
      title: 'One hand',
      message: 'Buttons are large and Save is at the bottom. Whatever a swipe does, a tap can do too.',
    },
    color: {
      title: 'Color and contrast',
      message:
        'A status always has a word and an icon, never only a color. Choose light or dark in Settings.',
    },
    motion: {
      title: 'Less motion',
      message: 'Animations stop when your phone is set to reduce motion.',
    },
  },
  licenses: {
    title: 'Licenses',
    content: 'Typeface and content',
    libraries: 'Open-source libraries',
    usedUnder: 'Renday uses {{name}} under the {{license}} license.',
  },
  erase: {
    title: 'Erase all data',
    subtitle: 'Remove everything from this phone',
    removed: {
      title: 'Removed from this phone',
      message:
        'All records and settings, reminders, the calendar events that Renday added, widget content and your sync sign-in.',
    },
    copies: {
      title: 'Copies elsewhere stay',
      message:
        'A synced copy stays on your server. So do exported files, phone backups and entries in your health app.',
    },
    subscription: {
      title: 'Your plan does not change',
      message: 'Erasing does not cancel a subscription or restart the trial.',
    },
    recoveryCode: {
      title: 'Make sure you have your recovery code',
      message: 'This phone will forget it, and the synced copy cannot be opened without it.',
      show: 'Show',
      showName: 'Show the recovery code',
    },
    exportFirst: 'Export a copy first',
    exportHint: 'Check that the file has arrived before you erase.',
    acknowledge: 'I understand this cannot be undone',
    confirm: 'Erase everything',
    done: 'All data erased',
    doneExceptCalendar: 'All data erased. Delete Renday’s events in your calendar app.',
    failedTitle: 'Your data was not erased',
    failedMessage: 'Try again. Sync and the health app connection may already be off.',
  },
  subscription: {
    trial_one: 'Free trial, {{count}} day left',
    trial_other: 'Free trial, {{count}} days left',
    active: 'Active',
    lapsed: 'Ended, logging is paused',
  },
  notices: {
    disclaimerTitle: 'Not medical advice',
    emergencyTitle: 'In an emergency',
    emergency: 'For chest pain or severe breathlessness, call emergency services right away.',
    recordsTitle: 'Your records live on this phone',
    records:
      'Renday sends them nowhere unless you turn on sync. Your phone’s backup, if you use one, and phone-to-phone transfer carry them to a new phone. On Android, cloud backup does so only when it is end-to-end encrypted.',
  },
};
