import { isSameJson } from '../lib/json';
import { createSingleFlight, ignore } from '../lib/tasks';
import { Failure, isFailure } from '../types/errors';
import type { LeaveInput, LeaveRequest } from '../types/selfService';
import type { Owner } from '../types/session';
import type { LeaveDraft } from '../types/stored';
import { attemptCreate, confirmed, findAttempted, type Creator } from './createOnce';
import { keyOf } from './figures';
import type { WriteContext } from './writeContext';

/** `isEarlier`: an unconfirmed request turned out to have arrived, and what was typed since was not sent. */
export type LeaveResult = { request: LeaveRequest; isEarlier: boolean };

const isSameLeave = (a: LeaveInput, b: LeaveInput) =>
  a.leaveTypeId === b.leaveTypeId && a.startDate === b.startDate && a.endDate === b.endDate && a.halfDay === b.halfDay;

/** Keeps the leave form of each company as it is typed, and sends it at most once. */
export function createLeaveOutbox({ system, figures, leaveDrafts, createId }: WriteContext) {
  const sending = createSingleFlight<LeaveResult>();
  const withdrawing = createSingleFlight<LeaveRequest | undefined>();

  const draftOf = (companyId: string) => leaveDrafts.getState().items.find((draft) => draft.companyId === companyId);

  const keep = (companyId: string, form: LeaveInput, change?: Pick<LeaveDraft, 'attempt'>) =>
    leaveDrafts.put({ id: createId(), companyId, attempt: null, ...draftOf(companyId), ...change, form });

  async function discard(companyId: string): Promise<void> {
    const draft = draftOf(companyId);
    if (draft) await leaveDrafts.remove(draft.id);
  }

  function publish(owner: Owner, id: string, request: LeaveRequest | undefined): void {
    figures.patch<LeaveRequest[]>(keyOf(owner, 'leave', 'requests'), (requests) => {
      const others = requests.filter((other) => other.id !== id);
      return request ? [request, ...others] : others;
    });
    figures.outdate(owner, 'leave');
  }

  async function deliver(owner: Owner, form: LeaveInput, mayResend: boolean): Promise<LeaveResult> {
    const { companyId } = owner;
    const { leaveTypeId, startDate, endDate, halfDay } = form;
    const input = { leaveTypeId, startDate, endDate, halfDay, reason: form.reason.trim() };
    let listed: LeaveRequest[] = [];
    const creator: Creator<LeaveInput, LeaveRequest> = {
      async listLookAlikes(sent) {
        listed = await system.listLeaveRequests(companyId);
        return listed.filter((request) => isSameLeave(request, sent)).map(({ id }) => id);
      },
      readIfSame: async (id) => listed.find((request) => request.id === id) ?? null,
      create: (sent, key) => system.requestLeave(companyId, sent, key),
      remember: (attempt) => keep(companyId, draftOf(companyId)?.form ?? form, { attempt }),
      createKey: createId,
    };

    const attempt = draftOf(companyId)?.attempt ?? null;
    const found = attempt && (await findAttempted(creator, attempt));
    if (attempt && !found && !mayResend) throw new Failure('notArrived');

    const request = found ?? (await attemptCreate(creator, input, attempt));
    const isEarlier = found !== null && !isSameJson(attempt?.input, input);
    await (isEarlier ? creator.remember(null) : discard(companyId)).catch(ignore);
    publish(owner, request.id, request);
    return { request, isEarlier };
  }

  return {
    draftOf,
    keep,
    discard,

    send: (owner: Owner, form: LeaveInput, mayResend: boolean) =>
      sending(owner.companyId, () => deliver(owner, form, mayResend)),

    /** Resolves to the request as it now stands, which is not withdrawn where someone decided first. */
    withdraw: (owner: Owner, id: string) =>
      withdrawing(`${owner.companyId}/${id}`, async () => {
        const request = await confirmed(system.withdrawLeave(owner.companyId, id)).catch(async (error: unknown) => {
          if (!isFailure(error, 'conflict', 'gone')) throw error;
          return (await system.listLeaveRequests(owner.companyId)).find((other) => other.id === id);
        });
        publish(owner, id, request);
        return request;
      }),
  };
}
