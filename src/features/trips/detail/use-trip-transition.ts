import { useTranslation } from 'react-i18next';
import { showSnackbar } from '@/components/ui/snackbar';
import { useCommand } from '@/components/use-command';
import type { TripCommandResult } from '@/data/commands/trip-commands';
import type { UserSession } from '@/data/session/user-session';
import { useServices } from '@/services/services';

/** Runs a lifecycle command and reports its outcome. Returns false when it could not be stored, so a form stays open. */
type RunTransition = (successMessage: string, command: (session: UserSession) => TripCommandResult) => boolean;

export function useTripTransition(): RunTransition {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { runCommand } = useCommand();

  return (successMessage, command) => {
    const result = runCommand(command);
    if (!result) return false;
    const isApplied = result.status === 'applied';
    haptics.playFeedback(isApplied ? 'success' : 'error');
    showSnackbar({ message: isApplied ? successMessage : t('trips.actions.outdated') });
    return true;
  };
}
