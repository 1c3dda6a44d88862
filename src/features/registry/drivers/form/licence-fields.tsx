import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFieldContext } from '@/components/form/form-context';
import { FormMaskedField } from '@/components/form/form-fields';
import type { BareInputProps } from '@/components/ui/bare-input';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { isValidLicenceNumber } from '@/domain/licences';
import { createDigitMask } from '../../input-masks';
import { useLicenceStatus } from '../use-licence-status';
import { type DriverValues, parseExpiry } from './driver-values';

const NUMBER_MASK = createDigitMask('###########');
const EXPIRY_MASK = createDigitMask('##/##/####');
/** Those that drive a truck come first. */
const LICENCE_CATEGORIES = ['C', 'D', 'E', 'AC', 'AD', 'AE', 'A', 'B', 'AB'] as const;

export function LicenceNumberField(inputProps: BareInputProps): ReactElement {
  const { t } = useTranslation();
  const field = useFieldContext<string>();
  const { value, meta } = field.state;
  // A number that is still being typed is not wrong yet.
  const isComplete = value.length === NUMBER_MASK.length || (value !== '' && (meta.isBlurred || meta.isPristine));
  return (
    <FormMaskedField
      mask={NUMBER_MASK}
      label={t('registry.licence.number')}
      placeholder={t('common.optional')}
      hint={t('registry.licence.numberHint')}
      warning={isComplete && !isValidLicenceNumber(value) ? t('registry.licence.numberWarning') : undefined}
      inputMode="numeric"
      onBlur={field.handleBlur}
      {...inputProps}
    />
  );
}

export function LicenceExpiryField(inputProps: BareInputProps): ReactElement {
  const { t } = useTranslation();
  const field = useFieldContext<string>();
  const licence = useLicenceStatus()(parseExpiry(field.state.value));
  return (
    <FormMaskedField
      mask={EXPIRY_MASK}
      label={t('registry.licence.expiry')}
      placeholder={t('registry.licence.expiryPlaceholder')}
      warning={licence.isWarning ? licence.text : undefined}
      inputMode="numeric"
      {...inputProps}
    />
  );
}

/** A second tap on the selected category clears it. */
export function LicenceCategoryField(): ReactElement {
  const { t } = useTranslation();
  const field = useFieldContext<DriverValues['licenceCategory']>();
  return (
    <View>
      <Text variant="secondary" tone="muted" className="px-1 pb-1.5 font-medium">
        {t('registry.licence.category')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {LICENCE_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={category}
            accessibilityLabel={t('registry.licence.categoryName', { category })}
            isSelected={category === field.state.value}
            className="w-1/6 min-w-12 justify-center px-0"
            onPress={() => field.handleChange(category === field.state.value ? null : category)}
          />
        ))}
      </View>
    </View>
  );
}
