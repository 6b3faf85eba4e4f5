import type { TFunction } from 'i18next';
import { MAX_AMOUNT_DIGITS, MAX_ENTRY_LINES, MAX_TEXT_LENGTH } from '../../config/limits';
import type { AmountProblem } from '../../domain/amountInput';
import { localiseDecimal } from '../../domain/digits';
import type { Obstacle } from '../../domain/entryForm';
import type { Wording } from '../../i18n/translator';
import type { Currency } from '../../types/session';

export function describeObstacle({ kind, line }: Obstacle, t: TFunction): string {
  return t(`entryForm.obstacles.${kind}`, {
    line,
    lines: MAX_ENTRY_LINES,
    digits: MAX_AMOUNT_DIGITS,
    characters: MAX_TEXT_LENGTH,
  });
}

export function describeAmountProblem(
  problem: AmountProblem,
  { currencyCode: code, currencyDecimals }: Currency,
  { t, format }: Wording,
): string {
  switch (problem.kind) {
    case 'decimals':
      return t('amounts.decimals', { code, count: currencyDecimals });
    case 'otherCurrency':
      return t('amounts.otherCurrency', { code, typed: problem.typed });
    case 'ambiguous':
      return t('amounts.ambiguous', {
        asDecimal: localiseDecimal(problem.asDecimal, format.locale),
        asWhole: format.digits(problem.asWhole),
      });
    default:
      return t(`amounts.${problem.kind}`, { digits: MAX_AMOUNT_DIGITS, example: 1250.5 });
  }
}
