import * as v from 'valibot';
import { DASHBOARD_PERIODS } from '../../src/types/dashboard';
import { ENTRY_STATUSES } from '../../src/types/journal';
import type { Feature } from '../../src/types/session';
import { DaySchema, IdSchema } from '../../src/types/wire';

export type Parameter = {
  name: string;
  in: 'path' | 'query' | 'header';
  description: string;
  schema: v.GenericSchema;
  required?: boolean;
  feature?: Feature;
};

function parameter(place: Parameter['in'], name: string, schema: v.GenericSchema, description: string): Parameter {
  return { name, in: place, description, schema };
}

const required = (optional: Parameter): Parameter => ({ ...optional, required: true });

export const PARAMETERS = {
  id: required(parameter('path', 'id', IdSchema, "The record's id.")),
  companyId: required(parameter('query', 'companyId', IdSchema, "The server checks the user's role in this company.")),
  period: required(parameter('query', 'period', v.picklist(DASHBOARD_PERIODS), 'By the fiscal year, ending today.')),
  asOf: required(parameter('query', 'asOf', DaySchema, 'Balances are those at the end of this day.')),
  periodEnd: required(parameter('query', 'to', DaySchema, 'The last day of the period.')),
  from: parameter('query', 'from', DaySchema, 'The first day. Without it the range starts with the books.'),
  to: parameter('query', 'to', DaySchema, 'The last day. Without it the range has no end.'),
  status: parameter('query', 'status', v.picklist(ENTRY_STATUSES), 'Without it, every status.'),
  cursor: parameter('query', 'cursor', v.string(), 'The `nextCursor` of the page before.'),
  entrySearch: { ...parameter('query', 'q', v.string(), 'Searches number and memo.'), feature: 'entry-search' },
  language: parameter('header', 'Accept-Language', v.picklist(['ar', 'en']), 'For messages, activity and insights.'),
  idempotencyKey: parameter(
    'header',
    'Idempotency-Key',
    v.pipe(v.string(), v.uuid()),
    'A resent request has the same key. A server may ignore it.',
  ),
} satisfies Record<string, Parameter>;

export type ParameterName = keyof typeof PARAMETERS;
