import { useTranslation } from 'react-i18next';
import { useServices } from '@/services/services';
import { showSnackbar } from '../ui/snackbar';

/** Gives the function that opens a local PDF in another app. */
export function usePdfViewer(): (uri: string) => void {
  const { t } = useTranslation();
  const { sharing } = useServices();
  return (uri) => void sharing.openPdf(uri).catch(() => showSnackbar({ message: t('media.viewer.pdfFailed') }));
}
