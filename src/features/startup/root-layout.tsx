import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { DialogHost, showErrorToast, ToastHost } from '@/components/ui';
import { DatabaseContext } from '@/db/database-context';
import { createQueryClient } from '@/db/query-client';
import { ScaleMonitorProvider } from '@/features/scales/scale-monitor-context';
import { useTheme } from '@/theme';

import { StartupErrorScreen } from './components/startup-error-screen';
import { useStartup } from './use-startup';

export function RootLayout(): ReactElement | null {
  const { state, retryStartup } = useStartup();
  const { colors, colorScheme } = useTheme();
  const [queryClient] = useState(() => createQueryClient(showErrorToast));
  const backgroundColor = colors.background;
  // The native stack paints the theme's background behind its screens during a transition.
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: backgroundColor } };

  // The native root view shows behind the keyboard.
  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(backgroundColor);
  }, [backgroundColor]);

  if (state.status === 'loading') return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {state.status === 'failed' ? (
        <StartupErrorScreen error={state.error} onRetry={retryStartup} />
      ) : (
        <DatabaseContext value={state.database}>
          <QueryClientProvider client={queryClient}>
            <KeyboardProvider>
              <ScaleMonitorProvider>
                <ThemeProvider value={theme}>
                  <Stack screenOptions={{ headerShown: false }} />
                </ThemeProvider>
              </ScaleMonitorProvider>
              <DialogHost />
              <ToastHost />
            </KeyboardProvider>
          </QueryClientProvider>
        </DatabaseContext>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
