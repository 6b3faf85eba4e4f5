import { useRef, useState } from 'react';

export type Action<Input> = {
  /** Does nothing while an earlier call is under way. */
  run(input: Input): void;
  isRunning: boolean;
  /** What the latest call was given. */
  input: Input | undefined;
  error: unknown;
  clearError(): void;
};

export function useAction<Input = void>(perform: (input: Input) => Promise<unknown>): Action<Input> {
  const [state, setState] = useState<{ isRunning: boolean; input?: Input; error?: unknown }>({ isRunning: false });
  // State would only show the first tap after the second had gone through.
  const isTaken = useRef(false);

  async function attempt(input: Input): Promise<void> {
    if (isTaken.current) return;
    isTaken.current = true;
    setState({ isRunning: true, input });
    const error = await perform(input).then(
      () => undefined,
      (thrown: unknown) => thrown,
    );
    isTaken.current = false;
    setState({ isRunning: false, input, error });
  }

  return {
    run: (input) => void attempt(input),
    isRunning: state.isRunning,
    input: state.input,
    error: state.error,
    clearError: () => setState((current) => ({ ...current, error: undefined })),
  };
}
