import { deepStrictEqual, ok } from 'node:assert';
import { memoryOf } from '../../../src/stores/memory';

export const labelOfForm = ({ memo, lines }) => `${memo} ${Number(lines[0].debit)}`;
export const labelOfEntry = ({ memo, lines }, { company }) =>
  `${memo} ${lines[0].debitMinor / 10 ** company.currencyDecimals}`;

/** What each user meant to have in each company, counted from their own acts alone. Twins share a label. */
export function createModel(fake, phone) {
  const byOwner = new Map();

  function meantBy({ userId, companyId }) {
    const key = `${userId} ${companyId}`;
    if (!byOwner.has(key)) byOwner.set(key, { entries: [], leave: [] });
    return byOwner.get(key);
  }

  const draftsOf = ({ companyId }) => phone.drafts.filter((draft) => draft.companyId === companyId);

  /** Without the rejected originals that stay as the history of a correction. */
  function entriesOf({ userId, companyId }) {
    const { replacements } = memoryOf(phone.desk.memory.getState().items, companyId);
    const isHistory = (id) => replacements.some(({ originalId }) => originalId === id);
    return fake.books(companyId).entries.filter(({ id, createdBy }) => createdBy === userId && !isHistory(id));
  }

  function existingLeave({ companyId, employeeId }) {
    const requests = fake.books(companyId).leaveRequests.filter((request) => request.employeeId === employeeId);
    const reasons = requests.map(({ reason }) => reason);
    const draft = phone.desk.leaveOutbox.draftOf(companyId);
    return !draft || (draft.attempt && reasons.includes(draft.form.reason)) ? reasons : [...reasons, draft.form.reason];
  }

  /** Every draft on the phone, and every entry on the server that no draft stands for. */
  function existingEntries(member) {
    const drafts = draftsOf(member);
    const free = entriesOf(member).filter(({ id }) => !drafts.some((d) => [d.remote?.id, d.obsoleteId].includes(id)));
    const candidatesFor = ({ input, knownIds }) =>
      free.filter(
        (entry) => !knownIds.includes(entry.id) && labelOfEntry(entry, member) === labelOfEntry(input, member),
      );

    const attempts = drafts.flatMap(({ attempt }) => attempt ?? []);
    for (const attempt of attempts.sort((a, b) => candidatesFor(a).length - candidatesFor(b).length)) {
      const [made] = candidatesFor(attempt);
      if (made) free.splice(free.indexOf(made), 1);
    }
    return [...drafts.map(({ form }) => labelOfForm(form)), ...free.map((entry) => labelOfEntry(entry, member))];
  }

  return {
    meantBy,
    draftsOf,
    entriesOf,

    /** With no `before`, the entry is a new one. */
    retype(member, before, after) {
      const { entries } = meantBy(member);
      if (!before) return void entries.push(after);
      ok(entries.includes(before), `"${before}" was on show, and the user never meant it`);
      entries[entries.indexOf(before)] = after;
    },

    /** At sign-out the user gives up their drafts, so whatever is left is what they mean. */
    giveUpDrafts: () => phone.state.profile.memberships.forEach((member) => (meantBy(member).isGivenUp = true)),

    check(member) {
      const meant = meantBy(member);
      const existing = { entries: existingEntries(member).sort(), leave: existingLeave(member).sort() };
      if (meant.isGivenUp) Object.assign(meant, existing, { isGivenUp: false });
      deepStrictEqual(existing, { entries: meant.entries.sort(), leave: meant.leave.sort() });
    },
  };
}
