import fc from 'fast-check';
import { parseAmount } from '../../src/domain/amountInput';
import { changeBetween } from '../../src/domain/change';
import { formatAmount, sumMinor, toPlainAmount } from '../../src/domain/money';
import { JPY, KWD, SAR, SEEDED, visible } from '../support/samples';

const LOCALES = ['en', 'ar', 'ar-u-nu-latn'] as const;

describe('reading an amount', () => {
  test.each([
    ['1.15', SAR, 115],
    ['.45', SAR, 45],
    ['3.', SAR, 300],
    ['', SAR, 0],
    ['  ', SAR, 0],
    ['١٢٣٫٤٥', SAR, 12345],
    ['١٬٢٣٤٫٥٠', SAR, 123450],
    ['۱۲.۵', SAR, 1250],
    ['1٢.5', SAR, 1250],
    ['١٢،٥', SAR, 1250],
    ['86,40', SAR, 8640],
    ['1,659.84', SAR, 165984],
    ['1.659,84', SAR, 165984],
    ['1 659.84', SAR, 165984],
    ['1\u202F659,84', SAR, 165984],
    ["1'659.84", SAR, 165984],
    ['1,250', SAR, 125000],
    ['1.250.000', SAR, 125000000],
    ['12,34,567.50', SAR, 123456750],
    ['+5', SAR, 500],
    ['SAR\t250\r\n', SAR, 25000],
    ['007', SAR, 700],
    ['1.2300', SAR, 123],
    ['SAR 1,250.00', SAR, 125000],
    ['1250 sar', SAR, 125000],
    ['١٬٢٥٠ ر.س', SAR, 125000],
    ['50 ريال', SAR, 5000],
    ['9,999,999,999,999.99', SAR, 999999999999999],
    ['1.005', KWD, 1005],
    ['0,125', KWD, 125],
    ['1,234.500', KWD, 1234500],
    ['١٬٢٣٤', KWD, 1234000],
    ['1 234,500', KWD, 1234500],
    ['1,234', JPY, 1234],
    ['100.00', JPY, 100],
  ])('%j in %j is %i', (typed, currency, minor) => {
    expect(parseAmount(typed, currency)).toEqual({ minor });
  });

  test.each([
    ['1.234', SAR, 'decimals'],
    ['1.230', SAR, 'decimals'],
    ['2.7555', KWD, 'decimals'],
    ['100.5', JPY, 'decimals'],
    ['1.000', JPY, 'decimals'],
    ['-5', SAR, 'negative'],
    ['(5.00)', SAR, 'negative'],
    ['SAR −5.00', SAR, 'negative'],
    ['٥-', SAR, 'negative'],
    ['1e3', SAR, 'notANumber'],
    ['.', SAR, 'notANumber'],
    ['SAR', SAR, 'notANumber'],
    ['5+5', SAR, 'notANumber'],
    ['0x10', SAR, 'notANumber'],
    ['1,2,3', SAR, 'separators'],
    ['12 50', SAR, 'separators'],
    ['100\t250', SAR, 'separators'],
    ['100\n250', SAR, 'separators'],
    ['1,23.45', SAR, 'separators'],
    ['1.2.3', SAR, 'separators'],
    ['١٢٬٥', SAR, 'separators'],
    ['1 234.567.890', SAR, 'separators'],
    ['USD 5', SAR, 'otherCurrency'],
    ['$5', SAR, 'otherCurrency'],
    ['10000000000000', SAR, 'tooLarge'],
    ['9'.repeat(200), SAR, 'tooLarge'],
  ])('%j in %j is refused: %s', (typed, currency, kind) => {
    expect(parseAmount(typed, currency).problem?.kind).toBe(kind);
  });

  test('1,234 in dinars names both readings', () => {
    expect(parseAmount('1,234', KWD).problem).toEqual({ kind: 'ambiguous', asDecimal: '1.234', asWhole: '1234' });
  });

  test('any amount that the app shows reads back as itself', () => {
    const amounts = fc.oneof(fc.nat(2_000_000), fc.integer({ min: 0, max: 999_999_999_999_999 }));
    fc.assert(
      fc.property(
        amounts,
        fc.constantFrom(SAR, KWD, JPY),
        fc.constantFrom(...LOCALES),
        fc.boolean(),
        (minor, currency, locale, withCode) => {
          expect(parseAmount(formatAmount(minor, currency, locale, { withCode }), currency)).toEqual({ minor });
        },
      ),
      SEEDED,
    );
  });

  test('whatever is accepted keeps every significant digit that was typed', () => {
    const significant = (text: string) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    fc.assert(
      fc.property(
        fc.string({ unit: fc.constantFrom(...'0012345.,, '), maxLength: 12 }),
        fc.constantFrom(SAR, KWD, JPY),
        (typed, currency) => {
          const { minor } = parseAmount(typed, currency);
          fc.pre(minor !== undefined);
          expect(significant(String(minor))).toBe(significant(typed));
        },
      ),
      SEEDED,
    );
  });
});

describe('showing an amount', () => {
  test.each([
    [123450, SAR, 'en', 'SAR 1,234.50'],
    [123450, SAR, 'ar', 'SAR ١٬٢٣٤٫٥٠'],
    [123450, SAR, 'ar-u-nu-latn', 'SAR 1,234.50'],
    [-5, SAR, 'en', 'SAR −0.05'],
    [-0, SAR, 'en', 'SAR 0.00'],
    [1250, { currencyCode: 'IQD', currencyDecimals: 3 }, 'en', 'IQD 1.250'],
    [1250, JPY, 'en', 'JPY 1,250'],
    [Number.MAX_SAFE_INTEGER, KWD, 'en', 'KWD 9,007,199,254,740.991'],
  ] as const)('%i in %j, %s: %s', (minor, currency, locale, text) => {
    expect(visible(formatAmount(minor, currency, locale))).toBe(text);
  });

  test('it is one isolated run with nowhere to break', () => {
    expect(formatAmount(-123450, SAR, 'ar')).toMatch(/^\u2066[^ -]+\u2069$/);
  });

  test('a sum past what a number holds stays exact', () => {
    expect(toPlainAmount(sumMinor([Number.MAX_SAFE_INTEGER, 2]), 2)).toBe('90071992547409.93');
  });
});

test.each([
  [100, 150, 'up', 0.5, 'good'],
  [100, 150, 'down', 0.5, 'bad'],
  [-200, -100, 'up', 0.5, 'good'],
  [0, 50, 'up', null, 'good'],
  [70, 70, 'up', 0, 'neutral'],
] as const)('from %i to %i, where %s is good, is a change of %p and %s', (before, now, good, fraction, verdict) => {
  expect(changeBetween(before, now, good)).toEqual({ amountMinor: BigInt(now - before), fraction, verdict });
});
