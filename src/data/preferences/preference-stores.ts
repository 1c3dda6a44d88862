import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FuelBasis } from '@/domain/freight-estimate';
import type { Language } from '@/domain/records';
import type { KeyValueStore } from '@/services/key-value-storage';
import { readJson, writeJson } from '../storage/json-values';

const PREFERENCES_KEY = 'preferences';

export interface DevicePreferences {
  language: 'system' | Language;
  theme: 'system' | 'light' | 'dark';
}

export interface UserPreferences {
  isLocationSharingEnabled: boolean;
  lastCategoryId: string | null;
  lastFuelBasis: FuelBasis | null;
}

export type PreferenceStore<Values> = StoreApi<Values & { setPreferences(changes: Partial<Values>): void }>;

function createPreferenceStore<Values extends object>(store: KeyValueStore, defaults: Values): PreferenceStore<Values> {
  const readValues = (): Values => ({ ...defaults, ...readJson<Partial<Values>>(store, PREFERENCES_KEY) });
  return createStore((setState, getState) => ({
    ...readValues(),
    setPreferences(changes) {
      writeJson(store, PREFERENCES_KEY, { ...readValues(), ...changes });
      setState({ ...getState(), ...changes });
    },
  }));
}

export function createDevicePreferences(store: KeyValueStore): PreferenceStore<DevicePreferences> {
  return createPreferenceStore<DevicePreferences>(store, { language: 'system', theme: 'system' });
}

export function createUserPreferences(store: KeyValueStore): PreferenceStore<UserPreferences> {
  return createPreferenceStore<UserPreferences>(store, {
    isLocationSharingEnabled: true,
    lastCategoryId: null,
    lastFuelBasis: null,
  });
}
