export const charts = {
  needsTwoEntries: 'The chart appears once there are two entries.',
  needsNextEntry: 'The chart appears with the next entry.',
  needsNextDay: 'The chart appears with the next day you log.',
  periodAverage: 'Each bar averages up to {{dayCount}} days',
  notLogged: 'Nothing logged',
  average: 'Average',
  labeledValue: '{{label}}: {{value}}',
  earlierValue: 'Read the earlier value',
  laterValue: 'Read the later value',
  summary: {
    title: '{{label}} chart, {{dates}}.',
    values: '{{count}} values. Latest {{latest}}, lowest {{lowest}}, highest {{highest}}.',
  },
};
