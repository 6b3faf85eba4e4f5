import type { Http } from '../lib/http';
import type { AuthApi } from './companySystem';
import { ENDPOINTS } from './endpoints';

export function createAuthApi(http: Http): AuthApi {
  return {
    signIn: (credentials) => http(ENDPOINTS.signIn, { body: credentials }),
    refresh: (refreshToken) => http(ENDPOINTS.refresh, { body: { refreshToken } }),
    signOut: (refreshToken) => http(ENDPOINTS.signOut, { body: { refreshToken } }),
  };
}
