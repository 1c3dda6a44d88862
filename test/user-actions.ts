import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(100));
}

export async function openRoute(url: string) {
  act(() => router.push(url));
  await flushUpdates();
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}
