import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod/mini';
import { createAmountSchema } from '@/components/form/field-schemas';
import { useAppForm, useFormBehavior, useSchemaContext } from '@/components/form/use-app-form';
import { HeroAmount } from '@/components/hero-amount';
import { Button } from '@/components/ui/button';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { formatMoney, formatPlainAmount, parseAmountCents } from '@/domain/money';
import { useLanguage } from '@/i18n/use-language';
import type { DraftFieldProps } from './draft-field-props';

interface AmountFormProps {
  amountCents: number | null;
  onSubmit: (amountCents: number | null) => void;
}

function AmountForm({ amountCents, onSubmit }: AmountFormProps): ReactElement {
  const context = useSchemaContext();
  const { t, language } = context;
  const form = useAppForm({
    ...useFormBehavior(),
    defaultValues: { amount: amountCents === null ? '' : formatPlainAmount(amountCents, language) },
    validators: { onDynamic: z.object({ amount: createAmountSchema(context) }) },
    onSubmit: ({ value }) => onSubmit(parseAmountCents(value.amount)),
  });
  const submitForm = (): void => void form.handleSubmit();
  return (
    <>
      <form.AppField name="amount">
        {(field) => (
          <field.AmountField
            label={t('entries.amount')}
            autoFocus
            selectTextOnFocus
            returnKeyType="done"
            onSubmitEditing={submitForm}
          />
        )}
      </form.AppField>
      <Button label={t('assistant.draft.useAmount')} onPress={submitForm} />
    </>
  );
}

export function DraftAmount({ draft: { amountCents }, onEdit }: DraftFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);

  function applyAmount(newAmountCents: number | null): void {
    setIsSheetOpen(false);
    onEdit({ amountCents: newAmountCents });
  }

  return (
    <>
      {amountCents === null ? (
        <View className="gap-1">
          <Text variant="secondary" tone="warning" className="font-medium">
            {t('assistant.draft.amountMissing')}
          </Text>
          <Button
            variant="tinted"
            size="medium"
            icon={Pencil}
            label={t('assistant.draft.enterAmount')}
            onPress={openSheet}
          />
        </View>
      ) : (
        <PressableScale
          aria-label={t('assistant.draft.changeAmount', { amount: formatMoney(amountCents, language) })}
          className="min-h-12 justify-center"
          onPress={openSheet}
        >
          <HeroAmount cents={amountCents} />
        </PressableScale>
      )}
      <Sheet isOpen={isSheetOpen} title={t('assistant.draft.enterAmount')} onClose={() => setIsSheetOpen(false)}>
        <AmountForm amountCents={amountCents} onSubmit={applyAmount} />
      </Sheet>
    </>
  );
}
