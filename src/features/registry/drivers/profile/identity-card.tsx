import { router } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Badge, type TintTone } from '@/components/ui/badge';
import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { formatPercent } from '@/domain/numbers';
import type { Driver } from '@/domain/records';
import { getCommissionFraction } from '@/domain/settlements';
import { useLanguage } from '@/i18n/use-language';
import { getEditPath } from '../../registry-types';
import { type DriverAccess, useDriverAccess } from '../use-driver-access';
import { useLicenceStatus } from '../use-licence-status';

const ACCESS_TONES: Record<DriverAccess, TintTone> = {
  you: 'accent',
  joined: 'positive',
  invited: 'accent',
  expired: 'warning',
  awaitingCode: 'muted',
  archived: 'muted',
};

function LicenceRow({ driver }: { driver: Driver }): ReactElement {
  const { t } = useTranslation();
  const { text, tone, isWarning } = useLicenceStatus()(driver.licenceExpiry);
  const category = driver.licenceCategory && t('registry.licence.categoryName', { category: driver.licenceCategory });
  return (
    <ListRow
      leading={<IconTile icon={IdCard} color={tone} />}
      title={text}
      titleTone={isWarning ? tone : undefined}
      subtitle={[category, driver.licenceNumber].filter(Boolean).join(' · ') || undefined}
      onPress={() => router.push(getEditPath('driver', driver.id))}
    />
  );
}

function SettlementRow({ driver }: { driver: Driver }): ReactElement {
  const { t } = useTranslation();
  const percent = formatPercent(getCommissionFraction(driver), useLanguage(), 2);
  const hasCommission = driver.commissionBasisPoints !== null;
  return (
    <ListRow
      leading={<IconTile icon={Handshake} color="commission" />}
      title={t('registry.profile.settlement')}
      subtitle={
        hasCommission
          ? t(`registry.commission.summary.${driver.commissionBase}`, { percent })
          : t('registry.commission.none')
      }
      onPress={() => router.push(`/settlements/${driver.id}`)}
    />
  );
}

/** The owner settles with others only, so their own card has no settlement row. */
export function IdentityCard({ driver }: { driver: Driver }): ReactElement {
  const { t } = useTranslation();
  const access = useDriverAccess(driver);
  const name = driver.name || t('registry.driver.unnamed');
  const accessLabel = t(access === 'you' ? 'registry.driver.you' : `registry.driver.access.${access}`);
  return (
    <ListCard>
      <ListRow
        leading={<Avatar isOnCard name={name} />}
        title={name}
        subtitle={
          <View className="flex-row pt-1">
            <Badge label={accessLabel} tone={ACCESS_TONES[access]} />
          </View>
        }
      />
      <LicenceRow driver={driver} />
      {access !== 'you' && <SettlementRow driver={driver} />}
    </ListCard>
  );
}
