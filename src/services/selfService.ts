import type { Http } from '../lib/http';
import type { SelfServiceApi } from './companySystem';
import { ENDPOINTS } from './endpoints';

export function createSelfServiceApi(http: Http): SelfServiceApi {
  return {
    listPayslips: async (companyId) => (await http(ENDPOINTS.listPayslips, { query: { companyId } })).items,
    getPayslip: (companyId, id) => http(ENDPOINTS.getPayslip, { id, query: { companyId } }),
    listLeaveBalances: async (companyId) => (await http(ENDPOINTS.listLeaveBalances, { query: { companyId } })).items,
    listLeaveRequests: async (companyId) => (await http(ENDPOINTS.listLeaveRequests, { query: { companyId } })).items,
    requestLeave: (companyId, body, idempotencyKey) =>
      http(ENDPOINTS.requestLeave, { query: { companyId }, body, idempotencyKey }),
    withdrawLeave: (companyId, id) => http(ENDPOINTS.withdrawLeave, { id, query: { companyId } }),
    listLoans: async (companyId) => (await http(ENDPOINTS.listLoans, { query: { companyId } })).items,
    getLoan: (companyId, id) => http(ENDPOINTS.getLoan, { id, query: { companyId } }),
  };
}
