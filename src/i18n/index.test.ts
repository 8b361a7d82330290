it('selects plural forms without a native Intl.PluralRules', async () => {
  const { PluralRules } = Intl;
  Reflect.deleteProperty(Intl, 'PluralRules');
  await jest.isolateModulesAsync(async () => {
    const { t } = jest.requireActual('.');
    expect([1, 2].map((count) => t('home.trial', { date: 'Today', count }))).toEqual([
      'Today. Free trial: 1 day left',
      'Today. Free trial: 2 days left',
    ]);
  });
  Object.assign(Intl, { PluralRules });
});
