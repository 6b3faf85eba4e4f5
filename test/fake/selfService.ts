import { availableDays, canWithdraw, countLeaveDays, findOverlap, roundDays } from '../../src/domain/leave';
import type { SelfServiceApi } from '../../src/services/companySystem';
import type { LeaveInput, LeaveRequest } from '../../src/types/selfService';
import { ownRecords, type Caller } from './caller';
import type { Handlers } from './exchange';
import { checkDay, checkText, findOrRefuse, refuseUnless } from './refusal';
import { MESSAGES } from './wording';
import { booksOf } from './world';

function checkLeaveInput({ startDate, endDate, halfDay, reason }: LeaveInput): void {
  [startDate, endDate].forEach(checkDay);
  checkText(reason);
  refuseUnless(endDate >= startDate, 422, MESSAGES.endBeforeStart);
  refuseUnless(!halfDay || startDate === endDate, 422, MESSAGES.halfDaySpan);
}

export function selfServiceHandlers(caller: Caller): Handlers<SelfServiceApi> {
  const payslipsIn = (companyId: string) => ownRecords(caller, companyId, 'payslips');
  const requestsIn = (companyId: string) => ownRecords(caller, companyId, 'leaveRequests');
  const listLeaveBalances = (companyId: string) => ownRecords(caller, companyId, 'leaveBalances');
  const listLoans = (companyId: string) => ownRecords(caller, companyId, 'loans');
  const balanceFor = (companyId: string, { leaveTypeId }: LeaveInput) =>
    listLeaveBalances(companyId).find((balance) => balance.leaveTypeId === leaveTypeId);

  function addRequest(companyId: string, input: LeaveInput): LeaveRequest {
    const balance = balanceFor(companyId, input);
    refuseUnless(balance, 422, MESSAGES.unknownLeaveType);
    checkLeaveInput(input);

    const books = booksOf(caller.world, companyId);
    const days = countLeaveDays(input, books.company);
    refuseUnless(days > 0, 422, MESSAGES.noWorkingDays);
    refuseUnless(!findOverlap(input, requestsIn(companyId)), 422, MESSAGES.leaveOverlap);
    refuseUnless(days <= availableDays(balance), 422, MESSAGES.overBalance(days, availableDays(balance)));

    const id = `${companyId}-leave-${++books.lastSequence}`;
    const { employeeId } = balance;
    const request: LeaveRequest = { ...input, id, employeeId, days, status: 'pending', createdAt: caller.now };
    books.leaveRequests.push(request);
    balance.pendingDays = roundDays(balance.pendingDays + days);
    return request;
  }

  return {
    listPayslips: (companyId) => payslipsIn(companyId).sort((a, b) => b.periodMonth.localeCompare(a.periodMonth)),
    getPayslip: (companyId, id) => findOrRefuse(payslipsIn(companyId), id),
    listLeaveBalances,
    listLeaveRequests: (companyId) =>
      requestsIn(companyId)
        .sort((a, b) => a.startDate.localeCompare(b.startDate))
        .reverse(),
    requestLeave: (companyId, input, key) =>
      caller.runOnce(key, [companyId, input], () => addRequest(companyId, input)),
    withdrawLeave(companyId, id) {
      const request = findOrRefuse(requestsIn(companyId), id);
      refuseUnless(canWithdraw(request), 409, MESSAGES.statusChanged);
      request.status = 'withdrawn';
      const balance = balanceFor(companyId, request);
      if (balance) balance.pendingDays = roundDays(balance.pendingDays - request.days);
      return request;
    },
    listLoans,
    getLoan: (companyId, id) => findOrRefuse(listLoans(companyId), id),
  };
}
