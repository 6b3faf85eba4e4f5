import { INVISIBLE_MARKS, toWesternDigits } from './digits';

/** Drops what people spell differently: case, diacritics, tatweel, digit script, and the forms of alef, hamza, ya and ta marbuta. */
function fold(text: string): string {
  const letters = text
    .replace(/[ئء]و/g, 'وو')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F\u064B-\u065F\u0670]|[ـء]/g, '')
    .replace(INVISIBLE_MARKS, '')
    .replace(/[ىی]/g, 'ي')
    .replaceAll('ٱ', 'ا')
    .replaceAll('ک', 'ك')
    .replaceAll('ة', 'ه');
  return toWesternDigits(letters);
}

/** Folds many texts in one pass, which is far quicker than one by one on a phone. */
export function foldAll(texts: readonly string[]): string[] {
  return texts.length === 0 ? [] : fold(texts.map((text) => text.replaceAll('\n', ' ')).join('\n')).split('\n');
}

/** Tests a folded text for every typed word, in any order. Null where nothing was typed. */
export function matcherFor(typed: string): ((folded: string) => boolean) | null {
  const words = fold(typed).split(/\s+/).filter(Boolean);
  return words.length === 0 ? null : (folded) => words.every((word) => folded.includes(word));
}
