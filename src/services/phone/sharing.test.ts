import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { phoneSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));

const PDF_URI = 'file:///documents/nota.pdf';

afterEach(() => jest.clearAllMocks());

it('shares the newest content when a file name is used again', async () => {
  await phoneSharing.shareFile({ fileName: 'trecho.csv', mime: 'text/csv', content: 'Frete;5000,00' });
  await phoneSharing.shareFile({ fileName: 'trecho.csv', mime: 'text/csv', content: 'Pedágio' });

  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect(await new File(uri).text()).toBe('Pedágio');
});

it('deletes the file that was shared before', async () => {
  await phoneSharing.shareFile({ fileName: 'january.csv', mime: 'text/csv', content: 'Frete' });
  await phoneSharing.shareFile({ fileName: 'february.csv', mime: 'text/csv', content: 'Frete' });

  expect(jest.mocked(shareAsync).mock.calls.map(([uri]) => new File(uri).exists)).toEqual([false, true]);
});

it('opens a PDF in a viewer on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await phoneSharing.openPdf(PDF_URI);

  expect(jest.mocked(startActivityAsync).mock.lastCall[0]).toBe('android.intent.action.VIEW');
  expect(shareAsync).not.toHaveBeenCalled();
});

it('shares a PDF when Android has no viewer', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('No Activity found'));

  await phoneSharing.openPdf(PDF_URI);

  expect(shareAsync).toHaveBeenCalledWith(PDF_URI, expect.objectContaining({ mimeType: 'application/pdf' }));
});
