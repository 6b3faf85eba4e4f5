import type { Http } from '../lib/http';
import type { AccountsApi } from './companySystem';
import { ENDPOINTS } from './endpoints';

export function createAccountsApi(http: Http): AccountsApi {
  return {
    listAccounts: async (companyId) => (await http(ENDPOINTS.listAccounts, { query: { companyId } })).items,
    getAccount: (companyId, id) => http(ENDPOINTS.getAccount, { id, query: { companyId } }),
    getLedger: (companyId, id, range, cursor) =>
      http(ENDPOINTS.getLedger, { id, query: { companyId, ...range, cursor } }),
  };
}
