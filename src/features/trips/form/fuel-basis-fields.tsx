import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createNumberSchema } from '@/components/form/field-schemas';
import { useSchemaContext } from '@/components/form/use-app-form';
import { IsInSheetContext } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import type { CostBasis } from '@/domain/freight-estimate';
import { parseDecimal } from '@/domain/numbers';

const RANGES = { pricePerLiter: { min: 1, max: 30 }, kmPerLiter: { min: 0.5, max: 20 } };

type FuelBasisTexts = Record<keyof typeof RANGES, string>;

function parseFigure(texts: FuelBasisTexts, name: keyof FuelBasisTexts): number | null {
  const { min, max } = RANGES[name];
  const value = parseDecimal(texts[name], max);
  return value !== null && value >= min && value <= max ? value : null;
}

/** null until both figures are in range. */
export function parseFuelBasis(texts: FuelBasisTexts): CostBasis | null {
  const pricePerLiter = parseFigure(texts, 'pricePerLiter');
  const kmPerLiter = parseFigure(texts, 'kmPerLiter');
  return pricePerLiter === null || kmPerLiter === null ? null : { type: 'fuel', pricePerLiter, kmPerLiter };
}

interface FuelBasisFieldsProps {
  texts: FuelBasisTexts;
  onChange: (texts: FuelBasisTexts) => void;
}

/** These figures are not stored, so one that is out of range warns and never blocks Save. */
export function FuelBasisFields({ texts, onChange }: FuelBasisFieldsProps): ReactElement {
  const { t } = useTranslation();
  const context = useSchemaContext();
  const [focusedName, setFocusedName] = useState<keyof FuelBasisTexts | null>(null);

  function getFieldProps(name: keyof FuelBasisTexts): Omit<TextFieldProps, 'label'> {
    const issue = createNumberSchema(context, RANGES[name]).safeParse(texts[name]).error?.issues[0];
    return {
      className: 'flex-1',
      inputMode: 'decimal',
      value: texts[name],
      warning: name === focusedName ? undefined : issue?.message,
      onChangeText: (text) => onChange({ ...texts, [name]: text }),
      onFocus: () => setFocusedName(name),
      onBlur: () => setFocusedName(null),
    };
  }

  return (
    // A card has the colour of a sheet, so its fields need the same inset surface.
    <IsInSheetContext value>
      <Text variant="secondary" tone="muted">
        {t('trips.estimate.noHistory')}
      </Text>
      <View className="flex-row gap-3">
        <TextField label={t('trips.estimate.dieselPrice')} prefix="R$" {...getFieldProps('pricePerLiter')} />
        <TextField label={t('trips.estimate.kmPerLiter')} suffix="km/L" {...getFieldProps('kmPerLiter')} />
      </View>
    </IsInSheetContext>
  );
}
