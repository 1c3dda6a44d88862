import { mmkvStorage } from './key-value-storage';

jest.mock('react-native-mmkv', () => ({ createMMKV: ({ id }) => ({ id }) }));

it('reuses the native instance of an open store', () => {
  expect(mmkvStorage.openStore('tracking')).toBe(mmkvStorage.openStore('tracking'));
});

it('gives each id its own instance', () => {
  expect(mmkvStorage.openStore('tracking')).not.toBe(mmkvStorage.openStore('device'));
});
