import { useTranslation } from 'react-i18next';
import { useUserSession } from '@/data/hooks/use-session';
import type { UserSession } from '@/data/session/user-session';
import { useServices } from '@/services/services';
import { describeError } from './describe-error';
import { showSnackbar } from './ui/snackbar';

interface CommandRunner {
  /** Gives the command's result, or shows why it failed and gives undefined. */
  runCommand<Result>(command: (session: UserSession) => Result): Result | undefined;
  /** As `runCommand`, and shows `message` with Undo when the command gives a result. */
  runUndoableCommand<Result extends { undo(): unknown } | undefined>(
    message: string,
    command: (session: UserSession) => Result,
  ): Result | undefined;
}

export function useCommand(): CommandRunner {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const session = useUserSession();

  const runCommand: CommandRunner['runCommand'] = (command) => {
    try {
      return command(session);
    } catch (error) {
      haptics.playFeedback('error');
      showSnackbar({ message: describeError(t, error) });
      return undefined;
    }
  };

  const runUndoableCommand: CommandRunner['runUndoableCommand'] = (message, command) => {
    const result = runCommand(command);
    if (result) {
      haptics.playFeedback('success');
      showSnackbar({ message, action: { label: t('common.undo'), onPress: () => runCommand(result.undo) } });
    }
    return result;
  };

  return { runCommand, runUndoableCommand };
}
