export const paywall = {
  title: 'Subscription',
  status: {
    trial: {
      title: 'Keep your log going',
      pill_one: 'Free trial: {{count}} day left',
      pill_other: 'Free trial: {{count}} days left',
      message: 'Your trial ends {{date}}. Nothing is charged unless you subscribe.',
    },
    active: {
      title: 'You’re subscribed',
      pill: 'Active',
      message: 'Thank you for supporting Renday.',
      paidThrough: 'Paid through {{date}}. Thank you for supporting Renday.',
    },
    lapsed: {
      title: 'Start logging again',
      pill: 'Logging is paused',
      message: 'Your records are safe. Choose a plan to add and edit them again.',
    },
  },
  plans: {
    label: 'Plans',
    loading: 'Getting prices from the store',
    name: { annual: 'Annual', sixMonth: 'Six months', quarterly: 'Quarterly', monthly: 'Monthly' },
    period: { annual: 'a year', sixMonth: 'every 6 months', quarterly: 'every 3 months', monthly: 'a month' },
    billedPrice: '{{price}} {{period}}',
    monthlyPrice: '{{price}} a month',
    shortest: 'Most flexible',
    savings: 'Save {{percent}}%',
    trialNote:
      'All plans share one {{days}}-day free trial, counted from setup. Payment starts the day you subscribe.',
  },
  subscribe: 'Subscribe',
  subscribeTerms: '{{billedPrice}}. Renews until canceled.',
  restore: 'Restore purchases',
  manage: 'Manage subscription',
  renewalTerms:
    'Payment is charged to your app store account. A plan renews automatically unless you cancel at least 24 hours before it ends. Cancel any time with Manage subscription. Deleting Renday does not cancel it.',
  included: {
    title: 'With any plan',
    dialysis: 'Log dialysis, fluid and vitals',
    medications: 'Track medications and refills',
    labs: 'Add lab results',
    transplant: 'Follow your transplant progress',
  },
  free: {
    title: 'Always yours, without paying',
    history: 'Read everything you have logged',
    reports: 'Share reports and export your data',
    reminders: 'Get your reminders',
    calls: 'Call your care team',
  },
  pending: {
    title: 'Waiting for approval',
    message: 'The store has not confirmed your payment yet. Your plan starts as soon as it does.',
  },
  restored: { title: 'Subscription restored', message: 'You can log on this phone.' },
  nothingToRestore: {
    title: 'No subscription found',
    message: 'Check that this phone uses the store account that you subscribed with.',
  },
  failure: {
    unreachable: {
      title: 'Can’t reach the store',
      message: 'Check your connection. Your access stays as it was.',
    },
    declined: {
      title: 'The payment was declined',
      message: 'Check the payment method in your store account.',
    },
    notAllowed: {
      title: 'The store refused',
      message: 'Check that you are signed in to the store and that this phone allows purchases.',
    },
    unavailable: {
      title: 'Plans are not available',
      message: 'The store does not offer them for your account right now.',
    },
    unknown: {
      title: 'That did not go through',
      message: 'If the store charged you, use Restore purchases.',
    },
  },
  privacy: {
    title: 'Privacy',
    headline: 'Your records stay on your phone',
    summary: 'Renday has no account, ads, analytics or trackers. We never see what you enter.',
    sections: {
      storage: {
        title: 'Where your records are',
        text: 'Everything you enter is stored in Renday on this phone. We run no server, so we hold no copy and cannot recover one for you.',
      },
      backups: {
        title: 'Phone backups',
        text: 'If you back up your phone, or move to a new one, your records go along so that you keep your history. On Android, they join a cloud backup only when it is end-to-end encrypted.',
      },
      sync: {
        title: 'Private sync, if you turn it on',
        text: 'Sync copies your records to your own WebDAV storage, such as Nextcloud. They are encrypted on this phone first, and only your recovery code opens them.',
      },
      health: {
        title: 'Apple Health and Health Connect, if you turn them on',
        text: 'Renday writes or reads only the kinds of data that you choose in Settings. It uses them only for your own log.',
      },
      calendar: {
        title: 'Calendar, if you turn it on',
        text: 'Renday adds your appointments to your phone’s calendar. Anyone who can see that calendar can see them.',
      },
      reminders: {
        title: 'Reminders and widgets',
        text: 'A reminder names no medicine, test or value until you turn on “Show details in reminders”. A widget that you add can be seen by anyone who sees your screen.',
      },
      sharing: {
        title: 'Reports and exports',
        text: 'They are made on this phone and go only where you share them. They are not encrypted, so send them only to people you trust.',
      },
      payment: {
        title: 'Payment',
        text: 'The App Store or Google Play handles payment under its own privacy policy. Renday asks it only about plans and your subscription. It never sees your card and sends the store no health data.',
      },
      erasing: {
        title: 'Erasing your data',
        text: 'Erase all data, in Settings, removes your records from this phone. Copies in your backups, your sync storage, your health app or files that you shared stay until you delete them there.',
      },
    },
  },
  terms: {
    title: 'Terms',
    headline: 'Terms of use',
    summary: 'By using Renday, you agree to these terms.',
    sections: {
      purpose: { title: 'Not medical advice', text: '$t(common.disclaimer)' },
      accuracy: {
        title: 'Ranges and reminders',
        text: 'Lab ranges and checklist intervals are starting points to check with your care team. Your phone can delay or silence a reminder, so do not rely on Renday alone for a dose or a treatment.',
      },
      trial: {
        title: 'Free trial',
        text: 'You get one 14-day free trial, which starts at setup. It does not turn into a paid plan by itself. After it, adding, editing and deleting records need a subscription.',
      },
      renewal: { title: 'Payment and renewal', text: '$t(paywall.renewalTerms)' },
      refunds: {
        title: 'Canceling and refunds',
        text: 'After you cancel, your plan lasts until the end of the time you paid for. The store where you subscribed handles refunds and tells you about price changes.',
      },
      records: {
        title: 'Your records are yours',
        text: 'You can always read, share and export them, with or without a subscription. We hold no copy, so keep a backup or an export in case you lose your phone.',
      },
      license: {
        title: 'License and warranty',
        text: 'Renday is licensed for your personal use under your app store’s standard terms. It is provided as it is, without warranty, as far as the law allows. Your legal rights as a consumer are not affected.',
      },
    },
  },
};
