import { createContext } from 'react';
import type { Desk } from '../stores/desk';
import type { Company, Membership } from '../types/session';
import type { Profile } from '../types/stored';
import { useRequired } from './required';

/** Cache keys and the currency both come from this one value, so no frame can mix two companies. */
export type Workspace = { desk: Desk; profile: Profile; member: Membership; company: Company };

export const WorkspaceContext = createContext<Workspace | null>(null);

export const useWorkspace = (): Workspace => useRequired(WorkspaceContext);
