import type { CompanySystem } from '../services/companySystem';
import type { Feature, Membership } from '../types/session';
import type { EntryDraft, LeaveDraft } from '../types/stored';
import type { Figures } from './figures';
import type { Memory } from './memory';
import type { Records } from './records';

/** What the signed-in user's writes work with. */
export type WriteContext = {
  system: CompanySystem;
  figures: Figures;
  entryDrafts: Records<EntryDraft>;
  leaveDrafts: Records<LeaveDraft>;
  memory: Memory;
  memberOf(companyId: string): Membership | undefined;
  hasFeature(feature: Feature): boolean;
  createId(): string;
};
