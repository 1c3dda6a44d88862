import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { CityState } from '../cities/city-store';
import { useSessionController } from './use-session';

export function useCities(): CityState {
  const state = useStore(useSessionController().cityStore);
  const { loadCities } = state;
  useEffect(() => void loadCities(), [loadCities]);
  return state;
}
