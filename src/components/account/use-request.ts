import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useServices } from '@/services/services';

export interface RequestState {
  isPending: boolean;
  isSuccess: boolean;
  error: Error | null;
}

interface Request<Input> extends RequestState {
  /** Ignored while a call is in progress, so that a double tap or the return key sends one request. */
  sendRequest(input: Input): void;
  clearError(): void;
}

/** A call to the server that a form or a button starts. `onSuccess` is skipped once the screen has closed. */
export function useRequest<Input = void, Output = void>(
  call: (input: Input) => Promise<Output>,
  onSuccess?: (output: Output, input: Input) => void,
): Request<Input> {
  const { haptics } = useServices();
  const isSendingRef = useRef(false);
  const { mutate, isPending, isSuccess, error, reset } = useMutation({
    mutationFn: call,
    onError: () => haptics.playFeedback('error'),
    onSettled: () => void (isSendingRef.current = false),
  });

  function sendRequest(input: Input): void {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    mutate(input, { onSuccess });
  }

  return { sendRequest, isPending, isSuccess, error, clearError: reset };
}
