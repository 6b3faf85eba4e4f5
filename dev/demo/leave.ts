import { shiftDay, weekdayOf } from '../../src/domain/days';
import { countLeaveDays } from '../../src/domain/leave';
import type { LeaveBalance, LeaveRequest } from '../../src/types/selfService';
import type { Company } from '../../src/types/session';
import type { Day } from '../../src/types/wire';
import { sumOf } from '../../test/fake/balances';
import { momentAt } from './history';
import type { Employee } from './staff';

const LEAVE_TYPES = [
  { kind: 'annual', name: 'Annual leave', nameAr: 'إجازة سنوية', entitledDays: 30 },
  { kind: 'sick', name: 'Sick leave', nameAr: 'إجازة مرضية', entitledDays: 30 },
  { kind: 'emergency', name: 'Emergency leave', nameAr: 'إجازة اضطرارية', entitledDays: 5 },
];

type Plan = Pick<LeaveRequest, 'status' | 'days'> & { kind: string; weeksAway: number; en: string; ar: string };

const PLANS: Plan[] = [
  { kind: 'annual', status: 'withdrawn', weeksAway: -23, days: 2, en: 'Moving house', ar: 'الانتقال إلى سكن جديد' },
  { kind: 'annual', status: 'rejected', weeksAway: -18, days: 4, en: 'Trip abroad', ar: 'سفر إلى الخارج' },
  { kind: 'annual', status: 'approved', weeksAway: -13, days: 5, en: 'Family holiday', ar: 'إجازة عائلية' },
  { kind: 'sick', status: 'approved', weeksAway: -8, days: 2, en: 'Flu', ar: 'نزلة برد' },
  { kind: 'emergency', status: 'approved', weeksAway: -3, days: 0.5, en: 'Car broke down', ar: 'عطل في السيارة' },
  { kind: 'annual', status: 'pending', weeksAway: 8, days: 3, en: "My brother's wedding", ar: 'حضور زواج أخي' },
];

/** From the Sunday of the planned week, or of the next one out that no holiday falls in. */
function spanOf({ weeksAway, days }: Pick<Plan, 'weeksAway' | 'days'>, company: Company, today: Day) {
  for (let weeks = weeksAway; ; weeks += Math.sign(weeksAway)) {
    const startDate = shiftDay(today, weeks * 7 - weekdayOf(today));
    const span = { startDate, endDate: shiftDay(startDate, Math.ceil(days) - 1), halfDay: days < 1 };
    if (countLeaveDays(span, company) === days) return span;
  }
}

export function createLeaveRequests({ id, company, language }: Employee, today: Day): LeaveRequest[] {
  return PLANS.map((plan, index) => {
    const span = spanOf(plan, company, today);
    const noticeDays = plan.kind === 'annual' ? 14 : 0;
    const askedOn = plan.weeksAway > 0 ? shiftDay(today, -2) : shiftDay(span.startDate, -noticeDays);
    return {
      id: `${id}-leave-${index + 1}`,
      employeeId: id,
      leaveTypeId: `${company.id}-${plan.kind}`,
      ...span,
      days: plan.days,
      reason: plan[language],
      status: plan.status,
      createdAt: momentAt(askedOn, '08:15'),
    };
  });
}

export function createLeaveBalances({ id, company }: Employee, requests: LeaveRequest[]): LeaveBalance[] {
  return LEAVE_TYPES.map(({ kind, name, nameAr, entitledDays }) => {
    const leaveTypeId = `${company.id}-${kind}`;
    const daysThatAre = (status: LeaveRequest['status']) =>
      sumOf(requests, (request) =>
        request.leaveTypeId === leaveTypeId && request.status === status ? request.days : 0,
      );
    return {
      employeeId: id,
      leaveTypeId,
      entitledDays,
      takenDays: daysThatAre('approved'),
      pendingDays: daysThatAre('pending'),
      leaveType: { id: leaveTypeId, companyId: company.id, name, nameAr },
    };
  });
}
