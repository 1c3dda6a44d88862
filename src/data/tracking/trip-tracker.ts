import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '@/services/services';
import { useSessionController } from '../hooks/use-session';
import { attachTrackingController } from './tracking-controller';
import { stopTrackingTask } from './tracking-task';

/** Mount it once, outside the sign-in guard: it also stops the tracking when the session ends. */
export function TripTracker(): null {
  const services = useServices();
  const { state, session } = useStore(useSessionController().snapshotStore);
  const { t } = useTranslation();
  const title = t('common.trackingNotification.title');
  const body = t('common.trackingNotification.body');

  useEffect(() => {
    if (state.status === 'signedIn' && session) return attachTrackingController(session, services, { title, body });
    // If the system refuses, the task stops itself at its next fix.
    if (state.status !== 'loading') stopTrackingTask(services).catch(() => undefined);
  }, [state.status, session, services, title, body]);

  return null;
}
