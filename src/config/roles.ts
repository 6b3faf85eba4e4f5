import type { Role } from '../types/session';

export type Ability = 'readBooks' | 'writeEntries' | 'decideEntries';

const ABILITIES: Record<Role, readonly Ability[]> = {
  employee: [],
  accountant: ['readBooks', 'writeEntries'],
  approver: ['readBooks', 'writeEntries', 'decideEntries'],
};

export function roleCan(role: Role, ability: Ability): boolean {
  return ABILITIES[role].includes(ability);
}
