import {createI18n} from '../../src/i18n/createI18n';

/** Returns the sorted placeholder names of each string under `node`, keyed by its path. */
function collectPlaceholders(node, path = '') {
  if (typeof node === 'string') {
    return {[path]: [...new Set(node.match(/{{.*?}}/g))].sort()};
  }
  return Object.assign(
    {},
    ...Object.entries(node).map(([key, child]) =>
      collectPlaceholders(child, `${path}/${key}`),
    ),
  );
}

function getPlaceholders(language) {
  return collectPlaceholders(createI18n(language).getDataByLanguage(language));
}

test('English and Korean have the same keys with the same placeholders', () => {
  const englishPlaceholders = getPlaceholders('en');

  expect(englishPlaceholders['/translation/stale/prices']).toEqual(['{{age}}']);
  expect(getPlaceholders('ko')).toEqual(englishPlaceholders);
});
