import './global.css';
import './i18n/i18n';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { SessionControllerContext } from '@/data/hooks/use-session';
import { createSessionController } from '@/data/session/session-controller';
import { type Services, ServicesContext } from '@/services/services';

/** Starts the app on the services that the entry file chose. */
export function registerApp(services: Services): void {
  const routes = require.context('./app');
  const sessionController = createSessionController(services);
  void preventAutoHideAsync();

  registerRootComponent(() => (
    <ServicesContext value={services}>
      <SessionControllerContext value={sessionController}>
        <ExpoRoot context={routes} />
      </SessionControllerContext>
    </ServicesContext>
  ));
}
