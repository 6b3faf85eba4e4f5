import type { ComponentType } from 'react';
import type { Device } from '../types/device';
import type { ServerLink } from '../types/link';
import type { Credentials } from '../types/session';
import type { CompanySystem } from './companySystem';

export type SignInFooterProps = { onSignIn(credentials: Credentials): void };

/** What an entry point hands to `App`. */
export type AppServices = {
  device: Device;
  /** Null where the build has no address, and the app asks for one. */
  serverAddress: string | null;
  connect(link: ServerLink): CompanySystem;
  SignInFooter?: ComponentType<SignInFooterProps>;
};
