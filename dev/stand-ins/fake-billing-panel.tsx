import { useMutation } from '@tanstack/react-query';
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

const OUTCOMES: PurchaseOutcome[] = ['granted', 'refused', 'cancelled'];

const TEXTS = {
  'pt-BR': {
    title: 'Loja de teste: resultado da próxima compra',
    granted: 'Aprovada',
    refused: 'Recusada',
    cancelled: 'Cancelada',
    lapse: 'Simular vencimento',
    failure: 'O servidor não respondeu. Tente de novo.',
  },
  en: {
    title: 'Test store: result of the next purchase',
    granted: 'Approved',
    refused: 'Refused',
    cancelled: 'Cancelled',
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
  const lapse = useMutation({
    async mutationFn() {
      await setDevEntitlement(services, false);
      await controller.refreshAccount();
    },
  });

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
        onChange={(value) => purchaseOutcomeStore.setState(value)}
      />
    </View>
  );
}
