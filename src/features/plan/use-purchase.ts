import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount, useSessionController } from '@/data/hooks/use-session';
import type { PurchaseResult } from '@/services/billing';
import { useServices } from '@/services/services';

/** `delayed`: the tier was granted, but this phone could not read it yet. */
type PurchaseOutcome = PurchaseResult['status'] | 'delayed';
type PurchaseRequest = { action: 'purchase'; planId: string } | { action: 'restore' };
export type Purchase = UseMutationResult<PurchaseOutcome, Error, PurchaseRequest>;

export function usePurchase(): Purchase {
  const { billing, haptics } = useServices();
  const controller = useSessionController();
  const isPro = useAccount().entitlement.pro;
  const purchase: Purchase = useMutation({
    async mutationFn(request): Promise<PurchaseOutcome> {
      const { status } = await (request.action === 'restore' ? billing.restore() : billing.purchase(request.planId));
      if (status !== 'granted') return status;
      haptics.playFeedback('success');
      // A failed refresh must not read as a failed purchase, whose Retry would buy again.
      return controller.refreshAccount().then(
        () => 'granted',
        () => 'delayed',
      );
    },
  });

  // A tier that lapses while the screen is open voids the success message.
  const { reset } = purchase;
  useEffect(() => {
    if (!isPro) reset();
  }, [isPro, reset]);

  return purchase;
}
