import * as v from 'valibot';
import { EntrySchema } from './journal';
import { IdSchema, MinorSchema, MomentSchema } from './wire';

export const DASHBOARD_PERIODS = ['mtd', 'qtd', 'ytd', 'all'] as const;

export const ActivitySchema = v.object({
  id: IdSchema,
  companyId: IdSchema,
  kind: v.string(),
  refId: v.string(),
  summary: v.string(),
  at: MomentSchema,
});

export const DashboardSchema = v.object({
  revenueMinor: MinorSchema,
  expensesMinor: MinorSchema,
  netIncomeMinor: MinorSchema,
  pendingEntries: v.array(EntrySchema),
  recentActivity: v.array(ActivitySchema),
  pendingCount: v.nullish(v.pipe(v.number(), v.integer())),
});

export type DashboardPeriod = (typeof DASHBOARD_PERIODS)[number];
export type Activity = v.InferOutput<typeof ActivitySchema>;
export type Dashboard = v.InferOutput<typeof DashboardSchema>;
