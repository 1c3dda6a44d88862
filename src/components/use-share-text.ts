import { useTranslation } from 'react-i18next';
import { useServices } from '@/services/services';
import { describeError } from './describe-error';
import { showSnackbar } from './ui/snackbar';

/** Opens the share sheet with `text`, or says that it failed. */
export function useShareText(): (text: string) => void {
  const { t } = useTranslation();
  const { sharing } = useServices();
  return (text) => {
    sharing.shareText(text).catch((error: unknown) => showSnackbar({ message: describeError(t, error) }));
  };
}
