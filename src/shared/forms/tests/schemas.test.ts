import { textSchema } from '../schemas';

const schema = textSchema({ minLength: 1, maxLength: 3 });
const getMessage = (text: string) =>
  schema.safeParse(text).error?.issues[0]?.message;

test('an emoji counts as one character', () => {
  expect(getMessage('🙂🙂🙂')).toBeUndefined();
});

test('decomposed Hangul counts by syllable', () => {
  expect(getMessage('주차장'.normalize('NFD'))).toBeUndefined();
});

test('text over the limit is refused with the limit', () => {
  expect(getMessage('abcd')).toBe('Use 3 characters or fewer.');
});

test('whitespace alone does not fill a required field', () => {
  expect(getMessage('  ')).toBe('This is required.');
});
