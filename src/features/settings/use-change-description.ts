import { useTranslation } from 'react-i18next';
import { useCategoryName } from '@/components/use-category-name';
import { useUserSession } from '@/data/hooks/use-session';
import type { PendingChange } from '@/data/records/outbox';
import { formatMoney } from '@/domain/money';
import type { RecordsByType, RecordType } from '@/domain/records';
import { formatRouteName } from '@/domain/route-name';
import { useLanguage } from '@/i18n/use-language';

interface RecordDescription {
  name: string | undefined;
  /** The screen that edits the record. */
  path: string;
}

interface ChangeDescription {
  /** "Combustível · R$ 620,00". */
  title: string;
  /** "Lançamento · inclusão". */
  subtitle: string;
  action: 'create' | 'update' | 'delete';
  /** null when there is no record to open. */
  editPath: string | null;
}

/** Names a change of the outbox in the user's words. */
export function useChangeDescription(change: PendingChange): ChangeDescription {
  const { t } = useTranslation();
  const language = useLanguage();
  const getCategoryName = useCategoryName();
  const session = useUserSession();
  const { records } = session;
  const isOwner = session.getAccount().user.role === 'owner';

  /** A record with a pending delete survives only as the server's copy. */
  function findRecord<Type extends RecordType>(type: Type, id: string): RecordsByType[Type] | undefined {
    return records.getRecord(type, id) ?? records.serverCopies.getRecord(type, id);
  }

  function describeRecord<Type extends RecordType>(type: Type, id: string): RecordDescription | undefined {
    const record = findRecord(type, id);
    return record && describers[type](record);
  }

  function appendAmount(name: string | undefined, cents: number): string {
    return [name, formatMoney(cents, language)].filter(Boolean).join(' · ');
  }

  const describers: { [Type in RecordType]: (record: RecordsByType[Type]) => RecordDescription | undefined } = {
    truck: ({ id, plate }) => ({ name: plate, path: `/registry/trucks/${id}/edit` }),
    trailer: ({ id, plate }) => ({ name: plate, path: `/registry/trailers/${id}/edit` }),
    client: ({ id, name }) => ({ name, path: `/registry/clients/${id}/edit` }),
    driver: ({ id, name }) => ({ name, path: `/registry/drivers/${id}/edit` }),
    category: ({ id, name }) => ({ name, path: `/registry/categories/${id}/edit` }),
    trip: (trip) => ({ name: formatRouteName(trip), path: isOwner ? `/trips/${trip.id}/edit` : `/trips/${trip.id}` }),
    entry: ({ id, categoryId, amountCents }) => ({
      name: appendAmount(getCategoryName(categoryId), amountCents),
      path: `/entries/${id}/edit`,
    }),
    attachment: ({ entryId }) => describeRecord('entry', entryId),
    payment: ({ tripId, amountCents }) => ({
      name: appendAmount(describeRecord('trip', tripId)?.name, amountCents),
      path: `/trips/${tripId}`,
    }),
    cashAdvance: ({ driverId, amountCents }) => ({
      name: appendAmount(findRecord('driver', driverId)?.name, amountCents),
      path: `/settlements/${driverId}`,
    }),
    settlement: ({ driverId }) => ({ name: findRecord('driver', driverId)?.name, path: `/settlements/${driverId}` }),
  };

  const description = describeRecord(change.type, change.id);
  const typeName = t(`settings.sync.types.${change.type}`);
  const writeAction = records.serverCopies.get(change) ? 'update' : 'create';
  const action = change.data === null ? 'delete' : writeAction;
  return {
    title: description?.name ?? typeName,
    subtitle: `${typeName} · ${t(`settings.sync.actions.${action}`)}`,
    action,
    editPath: description && action !== 'delete' ? description.path : null,
  };
}
