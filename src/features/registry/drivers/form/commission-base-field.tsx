import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFieldContext } from '@/components/form/form-context';
import { FieldMessage } from '@/components/ui/field-message';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { DriverValues } from './driver-values';

const COMMISSION_BASES = ['gross', 'net_of_fuel'] as const;

export function CommissionBaseField(): ReactElement {
  const { t } = useTranslation();
  const field = useFieldContext<DriverValues['commissionBase']>();
  const options = COMMISSION_BASES.map((value) => ({ value, label: t(`registry.commission.bases.${value}`) }));
  return (
    <View className="gap-1.5">
      <SegmentedControl options={options} value={field.state.value} onChange={field.handleChange} />
      <FieldMessage hint={t(`registry.commission.hints.${field.state.value}`)} className="px-1" />
    </View>
  );
}
