import type { AnyFormApi } from '@tanstack/react-form';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestErrorBanner } from '@/components/account/request-error-banner';
import type { RequestState } from '@/components/account/use-request';
import { useLeaveGuard } from '@/components/form/use-leave-guard';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { showSnackbar } from '@/components/ui/snackbar';

interface AccountFormScreenProps {
  title: string;
  form: AnyFormApi;
  /** The request that `form` sends. */
  request: RequestState;
  savedMessage: string;
  errorMessage?: string;
  children: ReactNode;
}

/** A form that saves on the server, and so stays open until the answer arrives. */
export function AccountFormScreen({
  title,
  form,
  request,
  savedMessage,
  errorMessage,
  children,
}: AccountFormScreenProps): ReactElement {
  const { t } = useTranslation();
  const leaveForm = useLeaveGuard(form);
  const submitForm = (): void => void form.handleSubmit();
  const closeSavedForm = useEffectEvent(() => {
    leaveForm();
    showSnackbar({ message: savedMessage });
  });

  useEffect(() => {
    if (request.isSuccess) closeSavedForm();
  }, [request.isSuccess]);

  return (
    <Screen
      header={<StackHeader isForm title={title} />}
      footer={
        <>
          <RequestErrorBanner error={request.error} message={errorMessage} onRetry={submitForm} />
          <Button label={t('common.save')} isLoading={request.isPending} onPress={submitForm} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
