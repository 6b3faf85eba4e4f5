import { roleCan } from '../config/roles';
import { ownerTagOf } from '../lib/ownerTag';
import { createSavedCopy } from '../lib/savedCopy';
import type { Vault } from '../lib/vault';
import type { AppServices } from '../services/appServices';
import type { ServerLink } from '../types/link';
import type { Feature } from '../types/session';
import { EntryDraftSchema, LeaveDraftSchema, type Profile } from '../types/stored';
import { createConnection } from './connection';
import { createEntryDecisions } from './entryDecisions';
import { createEntryOutbox } from './entryOutbox';
import { createFigures } from './figures';
import { createLeaveOutbox } from './leaveOutbox';
import { createMemory } from './memory';
import { createRecords } from './records';
import type { WriteContext } from './writeContext';

type Options = {
  services: AppServices;
  vault: Vault;
  link: Omit<ServerLink, 'reportAnswered'>;
  profile(): Profile;
};

export type Desk = ReturnType<typeof createDesk>;

/** All that belongs to one sign-in. The next one gets a new desk, so a late reply has nowhere to land. */
export function createDesk({ services, vault, link, profile }: Options) {
  const { appVersion, createId, watchNetwork } = services.device;
  const ownerTag = ownerTagOf(profile());
  // Another release may expect other shapes, and another server may use the same ids.
  const savedCopy = createSavedCopy(vault, createId, `${appVersion} ${ownerTag}`);
  const shelf = { vault, savedCopy, ownerTag };

  const connection = createConnection({ watchNetwork, probe, onReturn: () => void catchUp() });
  const context: WriteContext = {
    system: services.connect({ ...link, reportAnswered: connection.report }),
    figures: createFigures(savedCopy, () => connection.getState().isOnline),
    entryDrafts: createRecords(shelf, 'entry', EntryDraftSchema),
    leaveDrafts: createRecords(shelf, 'leave', LeaveDraftSchema),
    memory: createMemory(shelf, createId),
    memberOf: (id) => profile().memberships.find(({ companyId }) => companyId === id),
    hasFeature: (feature: Feature) => profile().features.includes(feature),
    createId,
  };
  const { system, figures, entryDrafts, leaveDrafts, memory } = context;
  const entryOutbox = createEntryOutbox(context);
  const kept = [entryDrafts, leaveDrafts, memory];

  /** The API has no health check, so this is a small read that the user is allowed. */
  async function probe(): Promise<unknown> {
    const [member] = profile().memberships;
    if (!member) return undefined;
    const { companyId, role } = member;
    return roleCan(role, 'readBooks')
      ? system.listEntries(companyId, { status: 'draft' })
      : system.listLoans(companyId);
  }

  const retryUnsaved = () => kept.forEach((records) => records.retryUnsaved());

  async function catchUp(): Promise<void> {
    await Promise.all([figures.refresh(), entryOutbox.catchUp()]);
  }

  return {
    ...context,
    savedCopy,
    connection,
    entryOutbox,
    leaveOutbox: createLeaveOutbox(context),
    decide: createEntryDecisions(context),
    openedAt: Date.now(),
    catchUp,
    retryUnsaved,

    async open(): Promise<void> {
      await Promise.all(kept.map((records) => records.load()));
      void entryOutbox.catchUp();
    },

    countUnsent: () =>
      [entryDrafts.getState(), leaveDrafts.getState()].reduce(
        (sum, { items, unreadableCount }) => sum + items.length + unreadableCount,
        0,
      ),

    async close(options: { erase: boolean }): Promise<void> {
      connection.close();
      figures.close();
      await Promise.allSettled([savedCopy.close(), ...kept.map((records) => records.close(options))]);
    },
  };
}
