import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cx } from 'tailwind-variants';
import { getCategoryAppearance } from '@/components/category-appearance';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { OptionSheet } from '@/components/ui/option-sheet';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Text } from '@/components/ui/text';
import { useCategoryName } from '@/components/use-category-name';
import { useRecords } from '@/data/hooks/use-records';
import { listSelectableCategoryIds } from '@/domain/categories';
import type { EntryKind } from '@/domain/records';
import type { ColorToken } from '@/theme/use-theme-colors';

const MAX_TILE_COUNT = 9;

interface TileProps {
  icon: LucideIcon;
  color: ColorToken;
  label: string;
  /** Omitted for the tile that opens the full list. */
  isSelected?: boolean;
  onPress: () => void;
}

function Tile({ icon, color, label, isSelected, onPress }: TileProps): ReactElement {
  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      className={cx(
        'min-h-17 grow basis-[30%] items-center justify-center gap-1 rounded-tile border-2 bg-card py-1.5',
        isSelected ? 'border-accent' : 'border-transparent',
      )}
      onPress={onPress}
    >
      <Icon icon={icon} color={color} />
      <Text
        variant="secondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.75}
        className={cx('max-w-full', isSelected && 'font-semibold')}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

/** The first categories, always with the selected one. */
function listTileIds(categoryIds: string[], selectedId: string): string[] {
  if (categoryIds.length <= MAX_TILE_COUNT) return categoryIds;
  const firstIds = categoryIds.slice(0, MAX_TILE_COUNT - 1);
  return firstIds.includes(selectedId) ? firstIds : [...firstIds.slice(0, -1), selectedId];
}

interface CategoryGridProps {
  kind: EntryKind;
  value: string;
  onChange: (categoryId: string) => void;
}

export function CategoryGrid({ kind, value, onChange }: CategoryGridProps): ReactElement {
  const { t } = useTranslation();
  const getCategoryName = useCategoryName();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectableIds = listSelectableCategoryIds(useRecords('category'), kind);
  // An entry keeps a category that has since been archived.
  const categoryIds = [...new Set([...selectableIds, value])];
  const tileIds = listTileIds(categoryIds, value);
  const options = categoryIds.map((id) => ({
    value: id,
    label: getCategoryName(id),
    leading: <IconTile {...getCategoryAppearance(id)} />,
  }));

  return (
    <View role="radiogroup" aria-label={t('entries.category')} className="flex-row flex-wrap gap-2">
      {tileIds.map((id) => (
        <Tile
          key={id}
          {...getCategoryAppearance(id)}
          label={getCategoryName(id)}
          isSelected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
      {tileIds.length < categoryIds.length && (
        <Tile icon={Ellipsis} color="muted" label={t('entries.allCategories')} onPress={() => setIsSheetOpen(true)} />
      )}
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('entries.category')}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </View>
  );
}
