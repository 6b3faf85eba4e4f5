import { createHttp } from '../lib/http';
import type { ServerLink } from '../types/link';
import { createAccountsApi } from './accounts';
import { createAuthApi } from './auth';
import type { CompanySystem } from './companySystem';
import { createFiguresApi } from './figures';
import { createJournalApi } from './journal';
import { createSelfServiceApi } from './selfService';

export function connectOverHttp(link: ServerLink): CompanySystem {
  const http = createHttp(link);
  return {
    ...createAuthApi(http),
    ...createJournalApi(http),
    ...createAccountsApi(http),
    ...createFiguresApi(http),
    ...createSelfServiceApi(http),
  };
}
