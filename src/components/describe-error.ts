import type { TFunction } from 'i18next';
import { ApiError } from '@/api/api-error';
import { CommandError } from '@/data/commands/command-error';
import { StorageWriteError } from '@/data/storage/user-stores';

/** What to tell the user about a failed call or command. A code from a later server reads as a general failure. */
export function describeError(t: TFunction, error: unknown): string {
  const fallbackMessage = t('errors.internal_error');
  if (error instanceof StorageWriteError) return t('common.saveFailed');
  if (error instanceof ApiError || error instanceof CommandError) return t(`errors.${error.code}`, fallbackMessage);
  return fallbackMessage;
}
