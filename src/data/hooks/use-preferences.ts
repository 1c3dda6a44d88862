import { type ExtractState, useStore } from 'zustand';
import type { DevicePreferences, PreferenceStore, UserPreferences } from '../preferences/preference-stores';
import { useSessionController, useUserSession } from './use-session';

/** Language and theme. They belong to the phone, so they also apply before sign-in. */
export function usePreferences(): ExtractState<PreferenceStore<DevicePreferences>> {
  return useStore(useSessionController().preferenceStore);
}

export function useUserPreferences(): ExtractState<PreferenceStore<UserPreferences>> {
  return useStore(useUserSession().preferenceStore);
}
