import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useAccount, useSessionController } from '@/data/hooks/use-session';
import { useLanguage } from '@/i18n/use-language';
import { useServices } from '@/services/services';
import { type PurchaseOutcome, purchaseOutcomeStore, setDevEntitlement } from './fake-billing';

const OUTCOMES: PurchaseOutcome[] = ['granted', 'refused', 'cancelled', 'unavailable'];

const TEXTS = {
  'pt-BR': {
    title: 'Loja de teste: resultado da próxima compra',
    granted: 'Aprovada',
    refused: 'Recusada',
    cancelled: 'Cancelada',
    unavailable: 'Sem loja',
    lapse: 'Simular vencimento',
    failure: 'O servidor não respondeu. Tente de novo.',
  },
  en: {
    title: 'Test store: result of the next purchase',
    granted: 'Approved',
    refused: 'Refused',
    cancelled: 'Cancelled',
    unavailable: 'No store',
    lapse: 'Simulate expiry',
    failure: 'The server did not answer. Try again.',
  },
};

export function FakeBillingPanel(): ReactElement {
  const services = useServices();
  const controller = useSessionController();
  const { entitlement } = useAccount();
  const texts = TEXTS[useLanguage()];
  const outcome = useStore(purchaseOutcomeStore);
  const queryClient = useQueryClient();
  const lapse = useMutation({
    async mutationFn() {
      await setDevEntitlement(services, false);
      await controller.refreshAccount();
    },
  });

  function selectOutcome(value: PurchaseOutcome): void {
    purchaseOutcomeStore.setState(value);
    void queryClient.invalidateQueries({ queryKey: ['offers'] });
  }

  if (entitlement.pro) {
    return (
      <View className="gap-2">
        <Button
          variant="plain"
          size="medium"
          label={texts.lapse}
          isLoading={lapse.isPending}
          onPress={() => lapse.mutate()}
        />
        {lapse.isError && (
          <Text variant="secondary" tone="negative" className="text-center">
            {texts.failure}
          </Text>
        )}
      </View>
    );
  }
  return (
    <View className="gap-2">
      <Text variant="secondary" tone="muted" className="text-center">
        {texts.title}
      </Text>
      <SegmentedControl
        options={OUTCOMES.map((value) => ({ value, label: texts[value] }))}
        value={outcome}
        onChange={selectOutcome}
      />
    </View>
  );
}
