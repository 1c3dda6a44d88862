import '@/global.css';
import '@/i18n/i18n';
import { render, screen, userEvent } from '@testing-library/react-native';
import { StorageFormatError } from '@/data/storage/storage-format';
import { CrashScreen } from './crash-screen';

it("offers a restart without any of the app's providers", async () => {
  const retry = jest.fn();
  render(<CrashScreen error={new Error('render failed')} retry={retry} />);

  await userEvent.press(screen.getByRole('button', { name: 'Reabrir' }));

  expect(retry).toHaveBeenCalledTimes(1);
});

it('asks for an update when a later release wrote the stored data', () => {
  render(<CrashScreen error={new StorageFormatError('formatVersion is 2')} retry={jest.fn()} />);

  expect(screen.getByRole('heading', { name: 'Atualize o Trecho' })).toBeOnTheScreen();
});
