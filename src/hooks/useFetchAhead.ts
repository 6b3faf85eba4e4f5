import { useEffect } from 'react';
import { useWorkspace, type Workspace } from '../context/WorkspaceContext';

/** Once the screen has its own data and nothing to do, fetches what the next tap is likely to want. */
export function useFetchAhead(isReady: boolean, fetchAhead: (workspace: Workspace) => unknown): void {
  const workspace = useWorkspace();
  useEffect(() => {
    if (!isReady) return undefined;
    const timer = setTimeout(() => fetchAhead(workspace), DRAWN_BY_MS);
    return () => clearTimeout(timer);
  }, [isReady, workspace, fetchAhead]);
}

const DRAWN_BY_MS = 150;
