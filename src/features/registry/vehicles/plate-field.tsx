import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInputProps, View } from 'react-native';
import { useFieldContext } from '@/components/form/form-context';
import { FormTextField } from '@/components/form/form-fields';
import { VehiclePlate } from '@/components/vehicle-plate';
import { maskPlate } from '../input-masks';

const PREVIEW_WIDTH = 192;

/** The plate's input, under a drawing that follows it. */
export function PlateField(inputProps: TextInputProps): ReactElement {
  const { t } = useTranslation();
  const field = useFieldContext<string>();
  return (
    <>
      <View aria-hidden className="items-center py-1">
        <VehiclePlate plate={field.state.value} width={PREVIEW_WIDTH} />
      </View>
      <FormTextField
        label={t('registry.plate.label')}
        hint={t('registry.plate.hint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={(text) => field.handleChange(maskPlate(text))}
        {...inputProps}
      />
    </>
  );
}
