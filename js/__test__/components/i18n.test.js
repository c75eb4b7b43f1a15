import {i18n} from '../../i18n/i18n';

i18n.addResources('en', 'translation', {
  pointCount_one: '{{count}} point',
  pointCount_other: '{{count}} points',
  deleteTitle: 'Delete {{label}}?',
});

it('chooses English plurals without Intl.PluralRules, which Hermes lacks', () => {
  const spy = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  i18n.services.pluralResolver.clearCache();
  const texts = [0, 1, 2].map((count) => i18n.t('pointCount', {count}));
  spy.mockRestore();
  expect(texts).toEqual(['0 points', '1 point', '2 points']);
});

it.each(['<b>&', '{{label}}', '$t(common.back)', '$&'])('keeps the label "%s" literal', (label) => {
  expect(i18n.t('deleteTitle', {label})).toBe(`Delete ${label}?`);
});
