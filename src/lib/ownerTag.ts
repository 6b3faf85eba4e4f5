import type { Profile } from '../types/stored';

/** Stands for one user of one server in the names of stored items, which are not encrypted. 64-bit FNV-1a. */
export function ownerTagOf({ serverAddress, user }: Pick<Profile, 'serverAddress' | 'user'>): string {
  let hash = 0xcbf29ce484222325n;
  for (const character of `${serverAddress}\n${user.id}`) {
    hash = BigInt.asUintN(64, (hash ^ BigInt(character.codePointAt(0) ?? 0)) * 0x100000001b3n);
  }
  return hash.toString(16);
}
