import type { Http } from '../lib/http';
import type { FiguresApi } from './companySystem';
import { ENDPOINTS } from './endpoints';

export function createFiguresApi(http: Http): FiguresApi {
  return {
    getDashboard: (companyId, period) => http(ENDPOINTS.getDashboard, { id: companyId, query: { period } }),
    getTrialBalance: (companyId, asOf) => http(ENDPOINTS.getTrialBalance, { query: { companyId, asOf } }),
    getBalanceSheet: (companyId, asOf) => http(ENDPOINTS.getBalanceSheet, { query: { companyId, asOf } }),
    getIncomeStatement: (companyId, range) => http(ENDPOINTS.getIncomeStatement, { query: { companyId, ...range } }),
    getCashFlow: (companyId, range) => http(ENDPOINTS.getCashFlow, { query: { companyId, ...range } }),
    getStatistics: (companyId) => http(ENDPOINTS.getStatistics, { query: { companyId } }),
  };
}
