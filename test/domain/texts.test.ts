import { describeDays } from '../../src/i18n/leaveWords';
import { ar } from '../../src/locales/ar';
import { en } from '../../src/locales/en';
import { visible, wordingIn } from '../support/samples';

const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (texts: object, prefix = ''): [string, string][] =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

function placeholdersByKey(texts: object) {
  const found: Record<string, Set<string>> = {};
  for (const [key, text] of flatten(texts)) {
    const base = key.replace(PLURAL, '');
    found[base] = new Set([...(found[base] ?? []), ...(text.match(/{{.*?}}/g) ?? [])]);
  }
  return found;
}

test('both languages have every text, with the same placeholders', () => {
  expect(placeholdersByKey(ar)).toEqual(placeholdersByKey(en));
});

test('every counted text has all six Arabic forms', () => {
  const counted = flatten(en).flatMap(([key]) => (key.endsWith('_other') ? [key.replace(PLURAL, '')] : []));
  const forms = counted.flatMap((key) =>
    ['zero', 'one', 'two', 'few', 'many', 'other'].map((form) => `${key}_${form}`),
  );
  expect(flatten(ar).map(([key]) => key)).toEqual(expect.arrayContaining(forms));
});

test('no Arabic text holds a digit, which would ignore the digit choice', () => {
  expect(flatten(ar).filter(([, text]) => /[\d٠-٩]/.test(text))).toEqual([]);
});

test('an overdrawn balance keeps its sign in Arabic', () => {
  expect([-2, -1, 2].map((days) => visible(describeDays(days, wordingIn('ar'))))).toEqual([
    '−٢ يوم',
    '−١ يوم',
    'يومان',
  ]);
});

test.each([
  ['ar', ['٠ يوم', 'يوم واحد', 'يومان', '٣ أيام', '١١ يومًا', '١٠٠ يوم', '٢٫٥ يوم']],
  ['ar-u-nu-latn', ['0 يوم', 'يوم واحد', 'يومان', '3 أيام', '11 يومًا', '100 يوم', '2.5 يوم']],
  ['en', ['0 days', '1 day', '2 days', '3 days', '11 days', '100 days', '2.5 days']],
] as const)('days are counted in %s', (locale, expected) => {
  const { t } = wordingIn(locale);
  expect([0, 1, 2, 3, 11, 100, 2.5].map((count) => t('leave.days', { count }))).toEqual(expected);
});
