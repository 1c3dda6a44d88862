import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { OptionSheet } from '@/components/ui/option-sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { useRecord, useRecords } from '@/data/hooks/use-records';
import { useAccount } from '@/data/hooks/use-session';
import type { Account, Driver, Trip } from '@/domain/records';
import { compareNames } from '@/domain/text-folding';

/** A driver names only themselves. An owner names the trip's driver, or without a trip any driver but themselves. */
function listPossiblePayers({ user }: Account, drivers: readonly Driver[], trip: Trip | undefined): Driver[] {
  if (user.role === 'driver') return drivers.filter(({ id }) => id === user.driverId);
  return drivers
    .filter(({ id, archived }) => id !== user.driverId && (trip ? id === trip.driverId : !archived))
    .sort((first, second) => compareNames(first.name, second.name));
}

interface PayerCardProps {
  tripId: string | null;
  value: string | null;
  onChange: (driverId: string | null) => void;
}

/** Shows nothing where no driver could be reimbursed, as for an independent trucker. */
export function PayerCard({ tripId, value, onChange }: PayerCardProps): ReactElement | null {
  const { t } = useTranslation();
  const account = useAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const payers = listPossiblePayers(account, useRecords('driver'), useRecord('trip', tripId));
  const onlyPayer = payers.length === 1 ? payers[0] : undefined;
  const name = (useRecord('driver', value) ?? onlyPayer)?.name;
  if (value === null && payers.length === 0) return null;

  function togglePayer(isPaidByDriver: boolean): void {
    if (!isPaidByDriver) onChange(null);
    else if (onlyPayer) onChange(onlyPayer.id);
    else setIsSheetOpen(true);
  }

  const isDriver = account.user.role === 'driver';
  const ownerDescription = name ? t('entries.payer.namedDescription', { name }) : t('entries.payer.description');
  return (
    <>
      <ListCard>
        <SwitchRow
          leading={<Icon icon={Wallet} color="muted" size={20} />}
          label={t(isDriver ? 'entries.payer.ownLabel' : 'entries.payer.label')}
          description={isDriver ? t('entries.payer.ownDescription') : ownerDescription}
          value={value !== null}
          onChange={togglePayer}
        />
      </ListCard>
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('entries.payer.question')}
        options={payers.map((driver) => ({ value: driver.id, label: driver.name }))}
        onSelect={onChange}
      />
    </>
  );
}
