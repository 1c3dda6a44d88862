import { randomUUID } from 'node:crypto';
import { createElement, useEffect, useImperativeHandle } from 'react';
import type { CameraViewProps } from '@/services/camera-view';
import type { DateTimePickerProps } from '@/services/date-time-picker';
import type { TemporaryFile } from '@/services/file-storage';
import type { LocationFix } from '@/services/location';
import type { MapViewProps } from '@/services/map-view';
import type { PermissionName, PermissionStatus } from '@/services/permissions';
import type { Services } from '@/services/services';
import { createMemoryFiles, createMemoryStorage } from './memory-storage';

export const FAKE_PHOTO: TemporaryFile = { uri: 'file:///cache/photo.jpg', mime: 'image/jpeg', sizeBytes: 1_000 };
const FAKE_PDF = {
  uri: 'file:///cache/nota.pdf',
  mime: 'application/pdf',
  sizeBytes: 2_000,
  name: 'nota.pdf',
} as const;
const FAKE_VOICE = { uri: 'file:///cache/voice.m4a', mime: 'audio/mp4', sizeBytes: 3_000, durationMs: 4_000 } as const;

function FakeCameraView({ ref, onReady }: CameraViewProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => FAKE_PHOTO }));
  useEffect(() => onReady(), [onReady]);
  return createElement('View', { testID: 'camera' });
}

// These two keep their props, for `fireEvent(screen.getByTestId('map'), 'pick', position)` and for assertions.
const FakeMapView = (props: MapViewProps) => createElement('View', { ...props, testID: 'map' });
const FakeDateTimePicker = (props: DateTimePickerProps) =>
  createElement('View', { ...props, testID: 'date-time-picker' });

/**
 * A phone that is online, has every permission and has no position. Device calls are Jest mocks; `device` changes what
 * the phone reports. Pass `fetch` in `overrides`: the default rejects as a phone without signal does.
 */
export function createFakeServices(overrides: Partial<Services> = {}) {
  const networkListeners = new Set<(isOnline: boolean) => void>();
  const foregroundListeners = new Set<(isForeground: boolean) => void>();
  const permissionStatuses: Partial<Record<PermissionName, PermissionStatus>> = {};
  const getPermissionStatus = async (name: PermissionName) => permissionStatuses[name] ?? 'granted';
  let handleFixes = async (_fixes: LocationFix[]) => {};
  let isOnline = true;
  let isTracking = false;
  let token: string | null = null;

  const services: Services = {
    apiUrl: 'http://api.test',
    fetch: () => Promise.reject(new TypeError('Network request failed')),
    createId: randomUUID,
    loadFonts: async () => {},
    keyValueStorage: createMemoryStorage(),
    fileStorage: createMemoryFiles(),
    tokenStorage: {
      readToken: async () => token,
      writeToken: async (value) => void (token = value),
      deleteToken: async () => void (token = null),
    },
    connectivity: {
      subscribeToNetwork(listener) {
        networkListeners.add(listener);
        listener(isOnline);
        return () => networkListeners.delete(listener);
      },
      subscribeToForeground(listener) {
        foregroundListeners.add(listener);
        return () => foregroundListeners.delete(listener);
      },
    },
    permissions: {
      checkPermission: getPermissionStatus,
      requestPermission: jest.fn(getPermissionStatus),
      openSettings: jest.fn(async () => {}),
    },
    location: {
      getCurrentPosition: jest.fn(async () => null),
      setFixHandler: (handler) => void (handleFixes = handler),
      startBackgroundUpdates: jest.fn(async () => void (isTracking = true)),
      stopBackgroundUpdates: jest.fn(async () => void (isTracking = false)),
    },
    mediaPicker: { pickPhoto: jest.fn(async () => FAKE_PHOTO), pickPdf: jest.fn(async () => FAKE_PDF) },
    audio: {
      startRecording: jest.fn(async () => ({ finish: async () => FAKE_VOICE, cancel: jest.fn(async () => {}) })),
      startPlayback: jest.fn(() => ({ stop: jest.fn() })),
    },
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      openPdf: jest.fn(async () => {}),
    },
    haptics: { playFeedback: jest.fn() },
    billing: {
      getOffers: jest.fn(async () => []),
      purchase: jest.fn(async () => ({ status: 'unavailable' as const })),
      restore: jest.fn(async () => ({ status: 'not_found' as const })),
      getEntitlement: jest.fn(async () => ({ pro: false, expiresAt: null })),
    },
    CameraView: FakeCameraView,
    DateTimePicker: FakeDateTimePicker,
    MapView: FakeMapView,
    ...overrides,
  };

  const device = {
    setOnline(value: boolean) {
      isOnline = value;
      networkListeners.forEach((listener) => listener(value));
    },
    setForeground: (value: boolean) => foregroundListeners.forEach((listener) => listener(value)),
    setPermission: (name: PermissionName, status: PermissionStatus) => void (permissionStatuses[name] = status),
    deliverFixes: (fixes: LocationFix[]) => handleFixes(fixes),
    isTracking: () => isTracking,
  };

  return { ...services, device };
}
