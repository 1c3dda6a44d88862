import { Platform } from 'react-native';
import { check, requestMultiple, requestNotifications } from 'react-native-permissions';
import { phonePermissions } from './permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

function setAndroidVersion(apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

it.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('reports the system status %s as %s', async (systemStatus, expectedStatus) => {
  jest.mocked(check).mockResolvedValueOnce(systemStatus);

  expect(await phonePermissions.checkPermission('camera')).toBe(expectedStatus);
});

it('checks "Always" for background location on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await phonePermissions.checkPermission('backgroundLocation');

  expect(check).toHaveBeenLastCalledWith('ios.permission.LOCATION_ALWAYS');
});

it.each([
  [28, 'android.permission.ACCESS_FINE_LOCATION'],
  [29, 'android.permission.ACCESS_BACKGROUND_LOCATION'],
])('checks background location on Android API level %i with %s', async (apiLevel, expectedPermission) => {
  setAndroidVersion(apiLevel);

  await phonePermissions.checkPermission('backgroundLocation');

  expect(check).toHaveBeenLastCalledWith(expectedPermission);
});

it('requests precise and approximate location together on Android', async () => {
  setAndroidVersion(34);

  await phonePermissions.requestPermission('location');

  expect(requestMultiple).toHaveBeenLastCalledWith([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
});

it('asks to show the tracking notification along with background location on Android', async () => {
  setAndroidVersion(34);
  jest.mocked(requestNotifications).mockClear();

  await phonePermissions.requestPermission('backgroundLocation');

  expect(requestNotifications).toHaveBeenCalledTimes(1);
});

it('grants background location although notifications are refused', async () => {
  setAndroidVersion(34);
  jest.mocked(requestNotifications).mockResolvedValueOnce({ status: 'blocked', settings: {} });

  expect(await phonePermissions.requestPermission('backgroundLocation')).toBe('granted');
});
