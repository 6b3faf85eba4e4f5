import * as v from 'valibot';
import { dateOf, dayOf } from '../../src/domain/days';
import { isTooLong } from '../../src/domain/text';
import { DaySchema, type Day } from '../../src/types/wire';
import { MESSAGES } from './wording';
import type { Bilingual } from './world';

/** A rule said no. The language is chosen when the reply is written. */
export class Refusal extends Error {
  readonly status: number;
  readonly text: Bilingual;

  constructor(status: number, text: Bilingual) {
    super(text.en);
    this.status = status;
    this.text = text;
  }
}

export function refuseUnless(condition: unknown, status: number, text: Bilingual): asserts condition {
  if (!condition) throw new Refusal(status, text);
}

export function findOrRefuse<Item extends { id: string }>(items: readonly Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  refuseUnless(item, 404, MESSAGES.notFound);
  return item;
}

export function checkText(text: string): void {
  refuseUnless(!isTooLong(text), 422, MESSAGES.textTooLong);
}

/** The pattern alone lets 31 February through. */
export const isRealDay = (day: string): boolean => v.is(DaySchema, day) && dayOf(dateOf(day)) === day;

export function checkDay(day: Day): void {
  refuseUnless(isRealDay(day), 422, MESSAGES.invalidDate);
}
