const standardItems = {
  stressTest: {
    title: 'Stress test',
    description: 'Shows how your heart copes when exercise or a medicine makes it work harder.',
  },
  echocardiogram: {
    title: 'Echocardiogram',
    description: 'An ultrasound that shows how well your heart pumps and how its valves work.',
  },
  ecg: {
    title: 'ECG',
    description: 'A quick tracing of your heart’s rhythm, taken with stickers on your chest.',
  },
  dental: {
    title: 'Dental clearance',
    description: 'A dentist confirms that your teeth and gums are free of infection.',
  },
  tuberculosis: {
    title: 'Tuberculosis test',
    description: 'A blood or skin test for tuberculosis, which can stay in the body without symptoms.',
  },
  virusTests: {
    title: 'Hepatitis and HIV tests',
    description: 'Blood tests for hepatitis B and C, HIV and other infections that affect transplant care.',
  },
  vaccines: {
    title: 'Vaccine review',
    description: 'Your team checks which vaccines you have had and which ones to get before a transplant.',
  },
  chestXray: { title: 'Chest X-ray', description: 'A picture of your lungs and the size of your heart.' },
  ultrasound: {
    title: 'Abdominal ultrasound',
    description: 'A scan of your kidneys and the other organs in your belly.',
  },
  bowelScreening: {
    title: 'Bowel screening',
    description:
      'A stool test or a colonoscopy, depending on your age. A colonoscopy usually counts for longer.',
  },
  mammogram: {
    title: 'Mammogram',
    description: 'An X-ray that screens for breast cancer. Not everyone is asked for one.',
  },
  cervicalScreening: {
    title: 'Cervical screening',
    description: 'A Pap or HPV test that screens for cervical cancer. Not everyone is asked for one.',
  },
  prostateTest: {
    title: 'Prostate test (PSA)',
    description: 'A blood test that screens for prostate cancer. Not everyone is asked for one.',
  },
  bloodType: {
    title: 'Blood type',
    description: 'Two separate samples confirm your blood type, which affects which donors can match you.',
  },
  tissueTyping: {
    title: 'Tissue typing',
    description: 'Blood tests for your tissue markers (HLA) and for antibodies against other people’s.',
  },
  doctorVisits: {
    title: 'Surgeon and kidney doctor',
    description: 'The transplant doctors examine you and talk through the operation and its risks.',
  },
  socialWorker: {
    title: 'Social worker',
    description: 'A talk about your home life, your mood and the help you would have after surgery.',
  },
  dietitian: {
    title: 'Dietitian',
    description: 'A review of your eating and your weight, before and after a transplant.',
  },
  referral: {
    title: 'Referral and records',
    description: 'Your kidney doctor or dialysis unit sends your medical records to the transplant center.',
  },
  coverage: {
    title: 'Insurance check',
    description: 'The center checks how the surgery and the medicines afterward would be paid for.',
  },
  education: {
    title: 'Education class',
    description: 'A session on the waiting list, living donors, the surgery and life afterward.',
  },
  supportPlan: {
    title: 'Support person and ride',
    description: 'You name who would take you to the hospital and help you while you recover.',
  },
  committee: {
    title: 'Committee review',
    description: 'The transplant team goes over all of your results and tells you its decision.',
  },
};

const bag = {
  title: 'Hospital bag',
  packedCount: '{{packedCount}} of {{itemCount}} packed',
  packed: '{{title}}, packed',
  emptyTitle: 'Pack before the phone rings',
  emptyMessage: 'The call can come at any hour. Start with a few common things, or make your own list.',
  useStarter: 'Use the starter list',
  add: 'Add to the bag',
  editTitle: 'Edit bag item',
  name: 'What to bring',
  starterItems: {
    documents: 'ID and insurance card',
    medications: 'Medication list',
    charger: 'Phone charger',
    clothes: 'Clothes and slippers',
    toiletries: 'Toiletries and glasses',
    contacts: 'List of people to call',
  },
};

export const checklist = {
  title: 'Evaluation checklist',
  subtitle: 'Your center’s list may differ',
  add: 'Add an item',
  added: '{{title}} added',
  saved: '{{title}} saved',
  deleted: '{{title}} deleted',
  markedDone: '{{title}} marked done',
  markedNotDone: '{{title}} marked not done',
  checkbox: '{{title}}, done',
  checkboxText: 'Done',
  percent: '{{percent}}%',
  footnote:
    'Renewal times are starting points, so check them with your center. Only your center can tell you whether you are on the waiting list.',
  empty: {
    title: 'Keep your tests current',
    message: 'Track the tests and visits that your center asks for, and get a reminder before one expires.',
    useStandard: 'Use the standard list',
    addOwn: 'Add my own',
  },
  standard: {
    addMissing: 'Add standard items',
    missingCount_one: '{{count}} is not on your list',
    missingCount_other: '{{count}} are not on your list',
    added_one: '{{count}} item added',
    added_other: '{{count}} items added',
  },
  tile: { title: 'Checklist', emptyValue: 'No items yet', emptyMessage: 'Start your list' },
  progress: {
    current: '{{currentCount}} of {{applicableCount}} current',
    group: '{{currentCount}} of {{applicableCount}}',
    allCurrent: 'Everything here is up to date. Your center decides on listing.',
    noneApply: 'Every item is marked not needed.',
    // No-break spaces keep each count with its label.
    counts: {
      expired: '{{count}}\u00a0expired',
      dueSoon: '{{count}}\u00a0due\u00a0soon',
      booked: '{{count}}\u00a0booked',
      toDo: '{{count}}\u00a0to\u00a0do',
    },
  },
  filter: {
    label: 'Show',
    all: 'All',
    toDo: 'To do',
    done: 'Done',
    empty: {
      toDo: 'Nothing is left to do on this list.',
      done: 'Items appear here when you mark them done.',
    },
  },
  groups: {
    own: 'My own items',
    heart: 'Heart',
    infection: 'Infection and dental',
    imaging: 'Scans',
    cancer: 'Cancer screening',
    matching: 'Matching',
    team: 'Team visits',
    approval: 'Planning and approval',
  },
  status: {
    toDo: 'To do',
    booked: 'Booked',
    current: 'Done',
    dueSoon: 'Due soon',
    expired: 'Expired',
    notNeeded: 'Not needed',
  },
  dates: {
    done: 'Done {{date}}',
    goodUntil: 'Good until {{date}}',
    wasGoodUntil: 'Was good until {{date}}',
    booked: 'Booked for {{date}}',
    wasBooked: 'Was booked for {{date}}',
  },
  attention: { expired: '{{title}} expired', dueSoon: '{{title}} is due soon' },
  reminder: {
    dueSoon: 'It is good until {{date}}. There is time to book the next one.',
    expired: 'It was good until {{date}}. Ask your coordinator about repeating it.',
    groupTitle: {
      dueSoon: '{{itemCount}} checklist items are due soon',
      expired: '{{itemCount}} checklist items expired',
    },
  },
  detail: {
    notDone: 'Not done yet',
    notCounted: 'Left out of your progress',
    markDone: 'Mark done today',
    renew: 'Renew',
    changeDate: 'Change the date',
    otherDay: 'Done on another day',
    booking: 'Booked for',
    renewalBooking: 'Next one booked',
    noBooking: 'Add a date',
    bookAppointment: 'Book as an appointment',
    bookAppointmentHint: 'With a time, a place and a reminder',
    validity: 'Good for',
    months_one: '{{count}} month',
    months_other: '{{count}} months',
    noExpiry: 'No expiry',
    startingPoint: 'A starting point',
    centerHasResult: 'The center has the result',
    centerHasResultHint: 'Your coordinator can confirm.',
    notNeededHint: 'Your center doesn’t ask for this.',
    history: 'Dates done',
    latest: 'Latest',
    delete: 'Delete item',
  },
  form: {
    editTitle: 'Edit item',
    name: 'Name',
    group: 'Group',
    monthCount: 'The number of months',
    monthsUnit: 'months',
    validityHint: 'Blank for no expiry',
    reminderHint:
      'Renday reminds you {{dayCount}} days before it expires, and again when it has. Standard times are starting points, so check with your center.',
  },
  completion: {
    title: 'When was it done?',
    date: 'Date done',
    keepsHistory: 'Earlier dates are kept.',
    deleted: 'Date deleted',
  },
  booking: { title: 'When is it booked?', date: 'Date', deleted: 'Booking removed' },
  order: {
    title: 'Reorder items',
    subtitle: 'Move items within their group',
    moveUp: 'Move {{title}} up',
    moveDown: 'Move {{title}} down',
    moved: '{{title}} is now {{position}} of {{itemCount}}',
  },
  standardItems,
  bag,
};
