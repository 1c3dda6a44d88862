import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useSessionState } from '@/data/hooks/use-session';

/** A link that the session does not allow opens the first screen that it does. */
export function AuthLayout(): ReactElement {
  const isOnboarding = useSessionState().status === 'onboarding';
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={!isOnboarding}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="sign-up" />
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="code" />
      </Stack.Protected>
      <Stack.Protected guard={isOnboarding}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}
