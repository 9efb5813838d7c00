import { describe, expect, test } from 'vitest';
import { childProfileSchema, familyDraftSchema, newPasscodeSchema, passcodeEntrySchema } from '..';

const causeOf = (result) => result.error?.issues[0].message;

describe('a passcode', () => {
  test.each(['1290', '١٢٩٠', '۱۲۹۰', '१२९०', '੧੨੯੦', '１２９０', ' 12 90\r\n', '\u200f1290'])(
    '%j is 1290',
    (passcode) => {
      expect(passcodeEntrySchema.parse({ passcode })).toEqual({ passcode: '1290' });
    },
  );

  test.each(['123', '1234567', '12a4', ''])('%j is refused', (passcode) => {
    expect(causeOf(passcodeEntrySchema.safeParse({ passcode }))).toBe('notPasscode');
  });

  test('is compared with its repeat by value', () => {
    expect(newPasscodeSchema.safeParse({ passcode: '1290', repeated: '١٢٩٠' }).success).toBe(true);
    expect(causeOf(newPasscodeSchema.safeParse({ passcode: '1290', repeated: '1291' }))).toBe(
      'passcodesDiffer',
    );
  });
});

test('a nickname is tidied before it is measured', () => {
  const { nickname } = childProfileSchema.shape;
  expect(nickname.parse(`${' '.repeat(40)}Little\u00a0 Owl\n`)).toBe('Little Owl');
  expect(
    ['\u200b ', 'x'.repeat(31), 'a\0b'].map((text) => causeOf(nickname.safeParse(text))),
  ).toEqual(['required', 'tooLong', 'badCharacter']);
});

test.each([
  ['one two three', 'en', 'tooFewWords'],
  ['word '.repeat(200), 'en', undefined],
  ['word '.repeat(201), 'en', 'tooManyWords'],
  ['word '.repeat(100_000), 'en', 'tooManyWords'],
  ['谢谢你们', 'zh', undefined],
  ['thank you for today', 'ar', 'wrongScript'],
])('family passage %#', (text, language, cause) => {
  expect(causeOf(familyDraftSchema.safeParse({ title: 'Ours', text, language }))).toBe(cause);
});
