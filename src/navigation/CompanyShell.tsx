import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AboveHomeBar } from '../components/AboveHomeBar';
import { flow } from '../components/flow';
import { useLook } from '../context/LookContext';
import { WorkspaceContext, type Workspace } from '../context/WorkspaceContext';
import { SheetHost } from '../layout/SheetHost';
import { AppStack } from './AppStack';

export function CompanyShell({ desk, profile, member }: Omit<Workspace, 'company'>) {
  const { colors, paint, isDark, direction } = useLook();
  const workspace = useMemo(() => ({ desk, profile, member, company: member.company }), [desk, profile, member]);
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.page } }),
    [isDark, colors],
  );

  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={desk.figures.client}>
        <GestureHandlerRootView style={flow.fill}>
          <SheetHost>
            <AboveHomeBar style={[flow.fill, paint.surface]}>
              <NavigationContainer direction={direction} theme={theme} documentTitle={{ enabled: false }}>
                <AppStack />
              </NavigationContainer>
            </AboveHomeBar>
          </SheetHost>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </WorkspaceContext>
  );
}
