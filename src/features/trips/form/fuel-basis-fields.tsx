import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createNumberSchema } from '@/components/form/field-schemas';
import { useSchemaContext } from '@/components/form/use-app-form';
import { IsInSheetContext } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { useCommand } from '@/components/use-command';
import { useUserPreferences } from '@/data/hooks/use-preferences';
import type { FuelBasis } from '@/domain/freight-estimate';
import { formatDecimalInput, parseDecimal } from '@/domain/numbers';
import { useLanguage } from '@/i18n/use-language';

const RANGES = { pricePerLiter: { min: 1, max: 30 }, kmPerLiter: { min: 0.5, max: 20 } };

type FuelBasisTexts = Record<keyof typeof RANGES, string>;

function parseFigure(texts: FuelBasisTexts, name: keyof FuelBasisTexts): number | null {
  const { min, max } = RANGES[name];
  const value = parseDecimal(texts[name], max);
  return value !== null && value >= min && value <= max ? value : null;
}

/** null until both figures are in range. */
export function parseFuelBasis(texts: FuelBasisTexts): FuelBasis | null {
  const pricePerLiter = parseFigure(texts, 'pricePerLiter');
  const kmPerLiter = parseFigure(texts, 'kmPerLiter');
  return pricePerLiter === null || kmPerLiter === null ? null : { type: 'fuel', pricePerLiter, kmPerLiter };
}

/** Starts from the last figures that were both in range, and stores the next such figures. */
export function useFuelBasisTexts(): [FuelBasisTexts, (texts: FuelBasisTexts) => void] {
  const language = useLanguage();
  const { runCommand } = useCommand();
  const { lastFuelBasis, setPreferences } = useUserPreferences();
  const [texts, setTexts] = useState({
    pricePerLiter: formatDecimalInput(lastFuelBasis?.pricePerLiter ?? null, language),
    kmPerLiter: formatDecimalInput(lastFuelBasis?.kmPerLiter ?? null, language),
  });

  function changeTexts(nextTexts: FuelBasisTexts): void {
    setTexts(nextTexts);
    const basis = parseFuelBasis(nextTexts);
    if (basis) runCommand(() => setPreferences({ lastFuelBasis: basis }));
  }

  return [texts, changeTexts];
}

interface FuelBasisFieldsProps {
  texts: FuelBasisTexts;
  onChange: (texts: FuelBasisTexts) => void;
}

/** These figures are not part of the trip, so one that is out of range warns and never blocks Save. */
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
