import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { useCommand } from '@/components/use-command';
import { confirmDraft, confirmDraftAsPayment, discardDraft, editDraft } from '@/data/assistant/draft-commands';
import { findDraftPayment, isFreightDraft } from '@/data/assistant/draft-matches';
import type { MessageDraft } from '@/data/assistant/message-store';
import type { DraftKey } from '@/data/assistant/read-draft';
import { useRecords } from '@/data/hooks/use-records';
import { useUserSession } from '@/data/hooks/use-session';
import { exceedsFutureLimit } from '@/domain/future-limit';
import { useServices } from '@/services/services';
import { openDraftForm } from '../navigation';
import { DraftAmount } from './draft-amount';
import { EntryHeading, PaymentHeading } from './draft-heading';
import { DraftRows } from './draft-rows';
import { DuplicateWarning } from './duplicate-warning';
import { PaymentChoice } from './payment-choice';

interface DraftCardProps {
  draftKey: DraftKey;
  draft: MessageDraft;
  hasReceipt: boolean;
}

export function DraftCard({ draftKey, draft, hasReceipt }: DraftCardProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { clock } = useUserSession();
  const { runCommand } = useCommand();
  const trips = useRecords('trip');
  const payment = findDraftPayment(draft, trips, useRecords('payment'));
  const isTooLate = exceedsFutureLimit(draft.occurredAt, clock.getTimestamp());

  function applyEdits(edits: Partial<MessageDraft>): void {
    runCommand((session) => editDraft(session, draftKey, edits));
  }

  function saveDraft(): void {
    const result = runCommand((session) =>
      payment
        ? confirmDraftAsPayment(session, draftKey, { tripId: payment.trip.id, paymentType: payment.paymentType })
        : confirmDraft(session, draftKey),
    );
    if (!result) return;
    haptics.playFeedback('success');
    AccessibilityInfo.announceForAccessibility(t('assistant.saved.withoutTrip'));
  }

  return (
    <Card role="group" aria-label={t('assistant.draft.label')} className="gap-1">
      {payment ? (
        <PaymentHeading draft={draft} payment={payment} onEdit={applyEdits} />
      ) : (
        <EntryHeading draft={draft} onEdit={applyEdits} />
      )}
      <DraftAmount draft={draft} onEdit={applyEdits} />
      <DraftRows
        draft={draft}
        payment={payment}
        dateError={isTooLate ? t('entries.dateTooLate') : undefined}
        onEdit={applyEdits}
      />
      <View className="gap-2">
        {draft.receiptKey ? <DuplicateWarning receiptKey={draft.receiptKey} messageId={draftKey.messageId} /> : null}
        {isFreightDraft(draft) && trips.length > 0 && (
          <PaymentChoice isPayment={payment !== null} hasReceipt={hasReceipt} onEdit={applyEdits} />
        )}
        <Button
          icon={Check}
          label={t('common.confirm')}
          disabled={draft.amountCents === null || isTooLate}
          onPress={saveDraft}
        />
        <View className="flex-row gap-2">
          <Button
            variant="inset"
            size="medium"
            className="flex-1"
            label={t('common.edit')}
            onPress={() => openDraftForm(draftKey)}
          />
          <Button
            variant="inset"
            size="medium"
            className="flex-1"
            label={t('common.discard')}
            onPress={() => runCommand((session) => discardDraft(session, draftKey))}
          />
        </View>
      </View>
    </Card>
  );
}
