import type { EndpointName } from '../../src/services/endpoints';
import type { Call } from './exchange';
import { refuseUnless } from './refusal';
import { MESSAGES } from './wording';

const OPTIONAL_CALLS: EndpointName[] = ['updateEntry', 'getLedger', 'signOut'];
const OPTIONAL_FIELDS = [
  'features',
  'weekendDays',
  'holidays',
  'pendingCount',
  'createdByName',
  'actorName',
  'labelAr',
];
/** An account and a leave type always have `nameAr`. A company and a report row need not. */
const ALWAYS_BILINGUAL: EndpointName[] = ['listAccounts', 'getAccount', 'listLeaveBalances'];

export function optionalFieldsOf(name: EndpointName): string[] {
  return ALWAYS_BILINGUAL.includes(name) ? OPTIONAL_FIELDS : [...OPTIONAL_FIELDS, 'nameAr'];
}

/** What a server with only the required parts makes of a call: it has no such route, or ignores a search. */
export function requiredPartOf(call: Call): Call {
  refuseUnless(!OPTIONAL_CALLS.includes(call.name), 404, MESSAGES.notFound);
  if (call.name !== 'listEntries') return call;
  const [companyId, filter, cursor] = call.args;
  return { name: call.name, args: [companyId, { ...filter, q: undefined }, cursor] };
}
