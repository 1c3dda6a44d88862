import type { Sharing } from '@/services/sharing';

function downloadFile(uri: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}

/** Text goes to the clipboard and a file to the downloads. */
export const browserSharing: Sharing = {
  shareText: (text) => navigator.clipboard.writeText(text),
  async shareFile({ fileName, mime, content }) {
    downloadFile(URL.createObjectURL(new Blob([content], { type: mime })), fileName);
  },
  openPdf: async (uri) => downloadFile(uri, 'receipt.pdf'),
};
