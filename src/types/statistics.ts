import * as v from 'valibot';
import { DaySchema, IdSchema, MinorSchema, MonthSchema } from './wire';

const RatioSchema = v.nullable(v.number());

export const StatisticsSchema = v.object({
  snapshot: v.object({
    companyId: IdSchema,
    asOf: DaySchema,
    ratios: v.object({
      currentRatio: RatioSchema,
      netMargin: RatioSchema,
      assetTurnover: RatioSchema,
      debtToEquity: RatioSchema,
    }),
  }),
  revenue: v.array(v.object({ month: MonthSchema, amountMinor: MinorSchema })),
  insights: v.array(
    v.object({
      companyId: IdSchema,
      severity: v.picklist(['info', 'warning', 'critical']),
      title: v.string(),
      body: v.string(),
    }),
  ),
});

export type Statistics = v.InferOutput<typeof StatisticsSchema>;
export type Ratios = Statistics['snapshot']['ratios'];
export type RatioName = keyof Ratios;
export type MonthlyRevenue = Statistics['revenue'][number];
export type Insight = Statistics['insights'][number];
