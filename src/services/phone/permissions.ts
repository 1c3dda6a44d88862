import { Platform } from 'react-native';
import {
  check,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as SystemStatus,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '../permissions';

const { ANDROID, IOS } = PERMISSIONS;
const ANDROID_10_API_LEVEL = 29;

const STATUS_BY_SYSTEM_STATUS: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

function getSystemPermission(name: PermissionName): Permission {
  if (Platform.OS === 'android') {
    // Before Android 10 the location permission includes the background.
    const hasBackgroundPermission = Platform.Version >= ANDROID_10_API_LEVEL;
    return {
      location: ANDROID.ACCESS_FINE_LOCATION,
      backgroundLocation: hasBackgroundPermission ? ANDROID.ACCESS_BACKGROUND_LOCATION : ANDROID.ACCESS_FINE_LOCATION,
      camera: ANDROID.CAMERA,
      microphone: ANDROID.RECORD_AUDIO,
    }[name];
  }
  return {
    location: IOS.LOCATION_WHEN_IN_USE,
    backgroundLocation: IOS.LOCATION_ALWAYS,
    camera: IOS.CAMERA,
    microphone: IOS.MICROPHONE,
  }[name];
}

async function requestSystemPermission(permission: Permission): Promise<SystemStatus> {
  // Android 13 hides the tracking notification without this permission. Tracking works whatever the answer.
  if (permission === ANDROID.ACCESS_BACKGROUND_LOCATION) await requestNotifications();
  if (permission !== ANDROID.ACCESS_FINE_LOCATION) return request(permission);
  // Android 12 ignores a request for precise location that does not also ask for approximate location.
  const statuses = await requestMultiple([ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION]);
  return statuses[ANDROID.ACCESS_FINE_LOCATION];
}

export const phonePermissions: Permissions = {
  checkPermission: async (name) => STATUS_BY_SYSTEM_STATUS[await check(getSystemPermission(name))],
  requestPermission: async (name) => STATUS_BY_SYSTEM_STATUS[await requestSystemPermission(getSystemPermission(name))],
  openSettings: () => openSettings('application'),
};
