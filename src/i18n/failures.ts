import type { TFunction } from 'i18next';
import { Failure } from '../types/errors';

/** A refusal is given in the server's own words. Anything else gets a plain sentence of ours. */
export function describeFailure(error: unknown, t: TFunction): string {
  if (!(error instanceof Failure)) return t('failures.unexpected');
  const { serverMessage } = error.details;
  return error.kind === 'refused' && serverMessage?.trim() ? serverMessage : t(`failures.${error.kind}`);
}
