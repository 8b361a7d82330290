export const watch = {
  title: 'Apple Watch',
  amount: 'One tap on the watch face logs',
  howTo:
    'Add Renday to your watch face to see today’s total. Drinks that you log away from your phone arrive when the two are together again.',
  failed: 'Drinks from your watch could not be brought in',
};
