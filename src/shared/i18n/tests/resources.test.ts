import { resources } from '../resources';

function flattenStrings(value: unknown, keyPath = ''): [string, string][] {
  if (typeof value === 'string') {
    return [[keyPath, value]];
  }
  return Object.entries(value as object).flatMap(([key, child]) =>
    flattenStrings(child, keyPath ? `${keyPath}.${key}` : key),
  );
}

/** Korean has no singular, so `_one` keys take no part in the comparison. */
function collectStrings(language: keyof typeof resources): Map<string, string> {
  return new Map(
    flattenStrings(resources[language]).filter(
      ([key]) => !key.endsWith('_one'),
    ),
  );
}

function listPlaceholders(text = ''): string {
  return [...new Set(text.match(/\{\{\w+/g))].sort().join();
}

const english = collectStrings('en');
const korean = collectStrings('ko');

test('English and Korean define the same keys', () => {
  expect([...korean.keys()].sort()).toEqual([...english.keys()].sort());
});

test('no string is empty', () => {
  expect(
    [...english, ...korean].filter(([, text]) => text.trim() === ''),
  ).toEqual([]);
});

test('each Korean string uses the placeholders of its English source', () => {
  const mismatchedKeys = [...english.keys()].filter(
    key =>
      listPlaceholders(english.get(key)) !== listPlaceholders(korean.get(key)),
  );

  expect(mismatchedKeys).toEqual([]);
});
