import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccount } from '@/data/hooks/use-session';

const REGISTRY_ROUTES = ['trucks', 'trailers', 'clients', 'drivers', 'categories'].flatMap((section) =>
  ['index', 'new', '[id]/edit'].map((page) => `registry/${section}/${page}`),
);

/** Routes that a driver cannot open, by a deep link either. */
const OWNER_ROUTES: string[] = [
  'registry/index',
  'registry/drivers/[id]/index',
  ...REGISTRY_ROUTES,
  'trips/new',
  'trips/[id]/edit',
  'receivables',
  'reports/trips',
];

/**
 * Forms rise from the bottom like a modal, but stay cards of this stack: iOS draws a native modal above the root view,
 * where it would cover sheets and the snackbar.
 */
const FORM_ROUTE_PATTERN = /(\/new|\/edit|^camera)$/;

export function SignedInLayout(): ReactElement {
  const isOwner = useAccount().user.role === 'owner';
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: FORM_ROUTE_PATTERN.test(route.name) ? 'slide_from_bottom' : 'default',
      })}
    >
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={isOwner}>
        {OWNER_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
    </Stack>
  );
}
