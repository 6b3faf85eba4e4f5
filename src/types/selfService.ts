import * as v from 'valibot';
import { DaySchema, IdSchema, listOf, MinorSchema, MomentSchema, MonthSchema } from './wire';

export const PayLineSchema = v.object({ label: v.string(), labelAr: v.nullish(v.string()), amountMinor: MinorSchema });

export const PayslipSchema = v.object({
  id: IdSchema,
  employeeId: IdSchema,
  companyId: IdSchema,
  periodMonth: MonthSchema,
  earnings: v.array(PayLineSchema),
  deductions: v.array(PayLineSchema),
  netMinor: MinorSchema,
});

export const LeaveBalanceSchema = v.object({
  employeeId: IdSchema,
  leaveTypeId: IdSchema,
  entitledDays: v.number(),
  takenDays: v.number(),
  pendingDays: v.number(),
  leaveType: v.object({ id: IdSchema, companyId: IdSchema, name: v.string(), nameAr: v.nullish(v.string()) }),
});

export const LeaveInputSchema = v.object({
  leaveTypeId: IdSchema,
  startDate: DaySchema,
  endDate: DaySchema,
  halfDay: v.boolean(),
  reason: v.string(),
});

export const LeaveRequestSchema = v.object({
  id: IdSchema,
  employeeId: IdSchema,
  ...LeaveInputSchema.entries,
  days: v.number(),
  status: v.picklist(['pending', 'approved', 'rejected', 'withdrawn']),
  createdAt: MomentSchema,
});

export const LoanSchema = v.object({
  id: IdSchema,
  employeeId: IdSchema,
  principalMinor: MinorSchema,
  remainingMinor: MinorSchema,
  instalments: v.array(v.object({ dueDate: DaySchema, amountMinor: MinorSchema, paid: v.boolean() })),
});

export const PayslipListSchema = listOf(PayslipSchema);
export const LeaveBalanceListSchema = listOf(LeaveBalanceSchema);
export const LeaveRequestListSchema = listOf(LeaveRequestSchema);
export const LoanListSchema = listOf(LoanSchema);

export type PayLine = v.InferOutput<typeof PayLineSchema>;
export type Payslip = v.InferOutput<typeof PayslipSchema>;
export type LeaveBalance = v.InferOutput<typeof LeaveBalanceSchema>;
export type LeaveInput = v.InferOutput<typeof LeaveInputSchema>;
export type LeaveRequest = v.InferOutput<typeof LeaveRequestSchema>;
export type Loan = v.InferOutput<typeof LoanSchema>;
export type Instalment = Loan['instalments'][number];
