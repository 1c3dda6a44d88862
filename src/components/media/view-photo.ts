import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

/** Not a route parameter, so that a link cannot make the app load an arbitrary address. */
export const useViewedPhotoStore = create<{ uri: string | null }>(() => ({ uri: null }));

/** Opens a local photo full screen. */
export function viewPhoto(uri: string): void {
  useViewedPhotoStore.setState({ uri });
  Keyboard.dismiss();
  router.navigate('/photo');
}
