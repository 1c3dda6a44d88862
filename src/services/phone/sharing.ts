import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { Sharing, TextFile } from '../sharing';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

const UNIFORM_TYPE_IDENTIFIERS: Record<TextFile['mime'], string> = {
  'text/csv': 'public.comma-separated-values-text',
  'text/plain': 'public.plain-text',
};

function sharePdf(uri: string): Promise<void> {
  return shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

/** Android's share sheet lists apps that send a file, not those that show it. */
async function openPdfViewer(uri: string): Promise<void> {
  await startActivityAsync('android.intent.action.VIEW', {
    data: new File(uri).contentUri,
    type: 'application/pdf',
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

export const phoneSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile({ fileName, mime, content }) {
    // On Android the receiving app reads the file after the share sheet closes, so the next share deletes it.
    const directory = new Directory(Paths.cache, 'shared');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, fileName);
    file.create();
    file.write(content);
    await shareAsync(file.uri, { mimeType: mime, UTI: UNIFORM_TYPE_IDENTIFIERS[mime] });
  },
  openPdf(uri) {
    // The viewer rejects when no installed app shows PDFs.
    return Platform.OS === 'android' ? openPdfViewer(uri).catch(() => sharePdf(uri)) : sharePdf(uri);
  },
};
