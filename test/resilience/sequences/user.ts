import { actionsOn } from '../../../src/domain/entryActions';
import { isFailure } from '../../../src/types/errors';
import { copyOf } from '../../fake/exchange';
import { formFor, leaveFor } from '../phone';
import { labelOfEntry, labelOfForm } from './model';

const oneOf = (items, pick) => copyOf(items[pick % items.length]);

/** Says yes where the app asks whether to send again. */
const insisting = (send) =>
  send(false).catch((error) => (isFailure(error, 'notArrived') ? send(true) : Promise.reject(error)));

/** What a user can do. `launch` starts a request, and the next act does not wait for it. */
export function createUser({ fake, phone, model, launch }) {
  let leaveForms = 0;

  const send = (draft, form, submit, member = phone.member, { desk } = phone) =>
    insisting(async (mayResend) => {
      // The question is put on the form, so it is not answered from another company, session or later form.
      const isStillOpen = phone.desk === desk && phone.member.companyId === member.companyId;
      if (isStillOpen && desk.entryDrafts.find(draft.id)?.form === form)
        return phone.send(draft, { form, submit, mayResend });
    });

  async function fillIn(draft, before, { memo, amount, button }) {
    const form = formFor({ memo, amount, companyId: draft.companyId });
    model.retype(phone.member, before, labelOfForm(form));
    await (button === 'save' ? phone.queue(draft, form) : phone.type(draft, form));
    if (button !== 'back' && phone.isOnline) launch(() => send(draft, form, button === 'submit'));
  }

  function entryThatAllows(action, pick, status) {
    const { member } = phone;
    const drafts = model.draftsOf(member);
    const entries = action === 'edit' ? model.entriesOf(member) : fake.books(member.companyId).entries;
    const allowed = entries.filter((entry) => {
      const hasUnsentEdits = drafts.some(({ remote, obsoleteId }) => [remote?.id, obsoleteId].includes(entry.id));
      return (status ?? entry.status) === entry.status && actionsOn(entry, member, { hasUnsentEdits }).includes(action);
    });
    return oneOf(allowed, pick);
  }

  const editing = (status) => (step) => {
    const entry = entryThatAllows('edit', step.pick, status);
    const draft = entry && phone.edit(entry);
    return draft && fillIn(draft, labelOfForm(draft.form), step);
  };

  const deciding = (action) => (step) => {
    const entry = entryThatAllows(action, step.pick);
    if (entry) launch(() => phone.decide(entry, action));
  };

  async function sendLeave(form) {
    const { desk, member } = phone;
    await insisting((mayResend) => desk.leaveOutbox.send(member, form, mayResend));
  }

  return {
    create: (step) => fillIn(phone.begin(), null, step),
    editDraft: editing('draft'),
    correct: editing('rejected'),
    submit: deciding('submit'),
    approve: deciding('approve'),
    reject: deciding('reject'),

    reopen(step) {
      const draft = oneOf(model.draftsOf(phone.member), step.pick);
      return draft && fillIn(draft, labelOfForm(draft.form), step);
    },

    retry({ pick, button }) {
      const draft = oneOf(model.draftsOf(phone.member), pick);
      const typed = draft && { memo: draft.form.memo, amount: draft.form.lines[0].debit, button };
      return draft && fillIn(draft, labelOfForm(draft.form), typed);
    },

    /** Every request is for the same day. Only the reason, which the app does not match on, tells them apart. */
    async requestLeave() {
      const { desk, member } = phone;
      const { companyId } = member;
      if (!desk.leaveOutbox.draftOf(companyId)) {
        const reason = `Reason ${++leaveForms}`;
        model.meantBy(member).leave.push(reason);
        await desk.leaveOutbox.keep(companyId, leaveFor({ reason, companyId }));
      }
      if (phone.isOnline) launch(() => sendLeave(desk.leaveOutbox.draftOf(companyId).form));
    },

    /** With a good connection, sends all that is left in the active company. */
    async finishEverything() {
      const { desk, member } = phone;
      for (const draft of model.draftsOf(member)) {
        const { outcome, entry } = (await send(draft, draft.form, false)) ?? {};
        if (outcome !== 'movedOn') continue;
        model.retype(member, labelOfForm(draft.form), labelOfEntry(entry, member));
        await desk.entryDrafts.remove(draft.id);
      }
      const leave = desk.leaveOutbox.draftOf(member.companyId);
      if (leave) await sendLeave(leave.form);
    },
  };
}
