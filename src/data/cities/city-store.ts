import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '@/api/api-client';
import type { City } from '@/domain/records';
import type { KeyValueStore } from '@/services/key-value-storage';
import { readJson, writeJson } from '../storage/json-values';

const CITIES_KEY = 'cities';

export interface CityState {
  /** Empty until `status` is `ready`. */
  cities: readonly City[];
  status: 'idle' | 'loading' | 'ready' | 'failed';
  /** Reads the stored list, or downloads it the first time. Never rejects; call it again to retry. */
  loadCities(): Promise<void>;
}

export function createCityStore(store: KeyValueStore, api: ApiClient): StoreApi<CityState> {
  async function downloadCities(): Promise<City[]> {
    const { cities } = await api.listCities();
    writeJson(store, CITIES_KEY, cities);
    return cities;
  }

  return createStore<CityState>((setState, getState) => {
    let currentLoad = Promise.resolve();

    async function readCities(): Promise<void> {
      setState({ status: 'loading' });
      try {
        setState({ cities: readJson<City[]>(store, CITIES_KEY) ?? (await downloadCities()), status: 'ready' });
      } catch {
        setState({ status: 'failed' });
      }
    }

    return {
      cities: [],
      status: 'idle',
      loadCities() {
        if (getState().status === 'idle' || getState().status === 'failed') currentLoad = readCities();
        return currentLoad;
      },
    };
  });
}
