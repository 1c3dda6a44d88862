import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { createAmountSchema } from '@/components/form/field-schemas';
import { useAppForm, useFormBehavior, useSchemaContext } from '@/components/form/use-app-form';
import { useLeaveGuard } from '@/components/form/use-leave-guard';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useCommand } from '@/components/use-command';
import { updateRecord } from '@/data/commands/save-record';
import { parseAmountCents } from '@/domain/money';
import type { Entry } from '@/domain/records';
import { formatAmountText } from '../amount-text';
import { AmountInput } from './amount-input';
import { EntryDetails } from './entry-details';
import { EntryNotices } from './entry-notices';

/** The entry that Start books. Its amount is the trip's freight, and its other fields follow the trip. */
export function FreightEntryForm({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const context = useSchemaContext();
  const { runUndoableCommand } = useCommand();
  const [initialCents] = useState(entry.amountCents);
  const hasSavedRef = useRef(false);
  const form = useAppForm({
    ...useFormBehavior(),
    defaultValues: { amount: formatAmountText(initialCents, context.language) },
    validators: { onDynamic: z.object({ amount: createAmountSchema(context) }) },
    onSubmit: ({ value }) => saveAmount(parseAmountCents(value.amount) ?? initialCents),
  });
  const leaveForm = useLeaveGuard(form);

  function saveAmount(amountCents: number): void {
    if (hasSavedRef.current) return;
    const patch = amountCents === initialCents ? {} : { amountCents };
    if (!runUndoableCommand(t('entries.freight.saved'), (session) => updateRecord(session, 'entry', entry.id, patch)))
      return;
    hasSavedRef.current = true;
    leaveForm();
  }

  return (
    <Screen
      header={<StackHeader isForm title={t('entries.freight.title')} />}
      footer={<Button label={t('common.save')} onPress={() => form.handleSubmit()} />}
    >
      <EntryNotices entry={entry} />
      <form.AppField name="amount">{() => <AmountInput autoFocus={false} />}</form.AppField>
      <EntryDetails entry={entry} />
      <Banner icon={Info} tone="accent" message={t('entries.freight.explanation')} />
    </Screen>
  );
}
