import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { type Option, OptionSheet } from '@/components/ui/option-sheet';
import type { ColorToken } from '@/theme/use-theme-colors';

interface SettingsRowProps {
  icon: LucideIcon;
  color?: ColorToken;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

export function SettingsRow({ icon, color, ...rowProps }: SettingsRowProps): ReactElement {
  return <ListRow leading={<IconTile icon={icon} color={color} />} {...rowProps} />;
}

interface ChoiceRowProps<Value> extends Pick<SettingsRowProps, 'icon' | 'title'> {
  options: readonly Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** Shows the current option, and opens the others in a sheet. */
export function ChoiceRow<Value>({ icon, ...sheetProps }: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;
  const subtitle = options.find((option) => option.value === value)?.label;
  return (
    <>
      <SettingsRow icon={icon} title={title} subtitle={subtitle} onPress={() => setIsOpen(true)} />
      <OptionSheet isOpen={isOpen} onClose={() => setIsOpen(false)} {...sheetProps} />
    </>
  );
}
