import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connectivity } from '../connectivity';

// By default NetInfo probes a Google address on iOS. The app's own requests show whether the server is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const phoneConnectivity: Connectivity = {
  subscribeToNetwork(listener) {
    // isConnected is null while the state is unknown, and a request is then worth trying.
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  },
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports "inactive" while a system prompt covers the app, which is still in the foreground.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
