import { useRuntime } from '../context/RuntimeContext';
import type { Documents } from '../types/device';
import { useAction } from './useAction';

/** Prints or shares, one sheet at a time. `Job` says which of the screen's buttons was pressed. */
export function useDocuments<Job>(perform: (job: Job, documents: Documents) => Promise<void>) {
  const { device, notices } = useRuntime();
  return useAction((job: Job) =>
    perform(job, device.documents).catch(() => notices.show((t) => t('documents.failed'))),
  );
}
