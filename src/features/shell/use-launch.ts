import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useSessionController } from '@/data/hooks/use-session';
import { useServices } from '@/services/services';

/** True once the session and the fonts are loaded, which needs no network. A failure reaches the error boundary. */
export function useLaunch(): boolean {
  const services = useServices();
  const sessionController = useSessionController();
  const [outcome, setOutcome] = useState<{ error?: unknown } | null>(null);

  useEffect(() => {
    Promise.all([sessionController.restore(), services.loadFonts()]).then(
      () => setOutcome({}),
      (error: unknown) => setOutcome({ error }),
    );
  }, [services, sessionController]);

  // After the first screen has rendered, so that no blank frame shows. On a failure the error boundary hides it.
  useEffect(() => {
    if (outcome) void hideAsync();
  }, [outcome]);

  if (outcome?.error) throw outcome.error;
  return outcome !== null;
}
