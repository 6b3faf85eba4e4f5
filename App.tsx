import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { AppState, KeyboardAvoidingView } from 'react-native';
import { useStore } from 'zustand';
import { flow } from './src/components/flow';
import { RuntimeContext } from './src/context/RuntimeContext';
import { LookProvider } from './src/layout/LookProvider';
import { RecoveryBoundary } from './src/layout/RecoveryBoundary';
import { TapShield } from './src/layout/TapShield';
import { FONT_FILES } from './src/lib/fonts';
import { SessionGate } from './src/navigation/SessionGate';
import type { AppServices } from './src/services/appServices';
import { createRuntime } from './src/stores/runtime';
import { fontFamilies } from './src/theme';

export function App({ services }: { services: AppServices }) {
  const [runtime] = useState(() => createRuntime(services));
  const hasStarted = useStore(runtime.session, ({ phase }) => phase !== 'starting');
  const [hasFonts, fontError] = useFonts({
    [fontFamilies.regular]: FONT_FILES.regular,
    [fontFamilies.bold]: FONT_FILES.bold,
  });

  useEffect(() => {
    void runtime.start();
    const watcher = AppState.addEventListener('change', (state) =>
      runtime.notePresence(state === 'active' || state === 'background' ? state : 'inactive'),
    );
    return () => {
      watcher.remove();
      void runtime.session.stop();
    };
  }, [runtime]);

  // The splash screen stays up until something is drawn.
  if (!hasStarted || !(hasFonts || fontError)) return null;
  return (
    <RuntimeContext value={runtime}>
      <LookProvider>
        <KeyboardAvoidingView behavior="padding" style={flow.fill}>
          <RecoveryBoundary>
            <TapShield>
              <SessionGate />
            </TapShield>
          </RecoveryBoundary>
        </KeyboardAvoidingView>
      </LookProvider>
    </RuntimeContext>
  );
}
