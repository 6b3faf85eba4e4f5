import { MAX_TEXT_LENGTH } from '../config/limits';
import { cleanTyped } from './digits';

export const isBlank = (text: string): boolean => cleanTyped(text) === '';

/** Counts characters, not the two halves that JavaScript stores an emoji in. */
export function isTooLong(text: string): boolean {
  if (text.length <= MAX_TEXT_LENGTH) return false;
  return [...text.trim().slice(0, 2 * MAX_TEXT_LENGTH + 1)].length > MAX_TEXT_LENGTH;
}
