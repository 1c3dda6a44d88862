import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ConfirmationHost } from '@/components/ui/confirmation';
import { ScreenLayer } from '@/components/ui/sheet-layers';
import { SnackbarHost } from '@/components/ui/snackbar';
import { useSessionState } from '@/data/hooks/use-session';
import { TripTracker } from '@/data/tracking/trip-tracker';
import { useColorScheme, useThemeColor } from '@/theme/use-theme-colors';
import { useAppearance } from './use-appearance';
import { useLaunch } from './use-launch';

/** A call without signal fails at once and offers Retry. Nothing stays cached for the next user of the phone. */
function createQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

export function RootLayout(): ReactElement | null {
  useAppearance();
  const isLaunched = useLaunch();
  const isSignedIn = useSessionState().status === 'signedIn';
  const [queryClient] = useState(createQueryClient);
  const isDark = useColorScheme() === 'dark';
  const background = useThemeColor('background');
  const navigationTheme = isDark ? DarkTheme : DefaultTheme;

  if (!isLaunched) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider value={{ ...navigationTheme, colors: { ...navigationTheme.colors, background } }}>
            <StatusBar style={isDark ? 'light' : 'dark'} />
            <BottomSheetModalProvider>
              <ScreenLayer>
                <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
                  <Stack.Protected guard={isSignedIn}>
                    <Stack.Screen name="(app)" />
                    <Stack.Screen name="+not-found" />
                  </Stack.Protected>
                  <Stack.Protected guard={!isSignedIn}>
                    <Stack.Screen name="(auth)" />
                  </Stack.Protected>
                </Stack>
              </ScreenLayer>
              <ConfirmationHost />
            </BottomSheetModalProvider>
            <SnackbarHost />
            <TripTracker />
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
