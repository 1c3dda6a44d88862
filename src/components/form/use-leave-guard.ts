import { type AnyFormApi, useStore } from '@tanstack/react-form';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { TFunction } from 'i18next';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../go-back';
import { requestConfirmation } from '../ui/confirmation';

export function confirmDiscard(t: TFunction): Promise<boolean> {
  return requestConfirmation({
    title: t('common.unsaved.title'),
    message: t('common.unsaved.message'),
    confirmLabel: t('common.unsaved.leave'),
    cancelLabel: t('common.unsaved.stay'),
    isDestructive: true,
  });
}

/**
 * Asks before the back button, a swipe or Close leaves a changed form.
 * Returns the function that leaves without asking, for after a save or a delete.
 */
export function useLeaveGuard(form: AnyFormApi): (navigate?: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isChanged = useStore(form.store, (state) => !state.isDefaultValue);
  const mayLeaveRef = useRef(false);

  usePreventRemove(isChanged, async ({ data }) => {
    if (mayLeaveRef.current || (await confirmDiscard(t))) navigation.dispatch(data.action);
  });

  return (navigate = goBack) => {
    mayLeaveRef.current = true;
    navigate();
  };
}
