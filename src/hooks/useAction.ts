import { useEffect, useRef, useState } from 'react';
import { describeFailure } from '../i18n/failures';
import { useNotify } from './app';

export type Action<Input> = {
  /** Does nothing while an earlier call is under way. */
  run(input: Input): void;
  isRunning: boolean;
  /** What the latest call was given. */
  input: Input | undefined;
  error: unknown;
  clearError(): void;
};

/** `isOnShow` says whether the user is still where they asked for it. Where they are not, a failure follows them. */
export function useAction<Input = void>(
  perform: (input: Input, isOnShow: () => boolean) => Promise<unknown>,
): Action<Input> {
  const notify = useNotify();
  const [state, setState] = useState<{ isRunning: boolean; input?: Input; error?: unknown }>({ isRunning: false });
  // State would only show the first tap after the second had gone through.
  const isTaken = useRef(false);

  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  async function attempt(input: Input): Promise<void> {
    if (isTaken.current) return;
    isTaken.current = true;
    setState({ isRunning: true, input });
    const error = await perform(input, () => isMounted.current).then(
      () => undefined,
      (thrown: unknown) => thrown,
    );
    isTaken.current = false;
    setState({ isRunning: false, input, error });
    if (error && !isMounted.current) {
      notify((t) => t('common.lastAction', { problem: describeFailure(error, t) }));
    }
  }

  return {
    run: (input) => void attempt(input),
    isRunning: state.isRunning,
    input: state.input,
    error: state.error,
    clearError: () => setState((current) => ({ ...current, error: undefined })),
  };
}
