import type { Http } from '../lib/http';
import type { JournalApi } from './companySystem';
import { ENDPOINTS } from './endpoints';

export function createJournalApi(http: Http): JournalApi {
  return {
    listEntries: (companyId, filter, cursor) =>
      http(ENDPOINTS.listEntries, { query: { companyId, ...filter, cursor } }),
    getEntry: (companyId, id) => http(ENDPOINTS.getEntry, { id, query: { companyId } }),
    createEntry: (companyId, body, idempotencyKey) =>
      http(ENDPOINTS.createEntry, { query: { companyId }, body, idempotencyKey }),
    updateEntry: (companyId, id, body) => http(ENDPOINTS.updateEntry, { id, query: { companyId }, body }),
    submitEntry: (companyId, id) => http(ENDPOINTS.submitEntry, { id, query: { companyId } }),
    approveEntry: (companyId, id) => http(ENDPOINTS.approveEntry, { id, query: { companyId } }),
    rejectEntry: (companyId, id, reason) => http(ENDPOINTS.rejectEntry, { id, query: { companyId }, body: { reason } }),
    deleteEntry: (companyId, id) => http(ENDPOINTS.deleteEntry, { id, query: { companyId } }),
  };
}
