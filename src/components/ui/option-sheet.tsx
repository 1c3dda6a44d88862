import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { foldText } from '@/domain/text-folding';
import { Button } from './button';
import { DividedRows } from './card';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { SearchField } from './search-field';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';

const MIN_SEARCHABLE_OPTION_COUNT = 9;
const MAX_VISIBLE_OPTION_COUNT = 30;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  value?: Value;
  onSelect: (value: Value) => void;
  /** A way to add the missing option. */
  createAction?: { label: string; onPress: () => void };
  onClose: () => void;
}

function OptionList<Value>({ options, value, onSelect, createAction, onClose }: OptionListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const words = foldText(query).split(' ');
  const matches = options.filter(({ label, description = '' }) => {
    const text = foldText(`${label} ${description}`);
    return words.every((word) => text.includes(word));
  });

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField value={query} onChangeText={setQuery} placeholder={t('common.search')} />
      )}
      <DividedRows>
        {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map((option) => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            leading={option.leading}
            trailing={option.value === value ? <Icon icon={Check} color="accent" /> : null}
            isSelected={option.value === value}
            onPress={() => closeAndRun(() => onSelect(option.value))}
          />
        ))}
      </DividedRows>
      {query !== '' && matches.length === 0 && <Text tone="muted">{t('common.noMatches')}</Text>}
      {matches.length > MAX_VISIBLE_OPTION_COUNT && <Text tone="muted">{t('common.searchForMore')}</Text>}
      {createAction && (
        <Button
          variant="tinted"
          icon={Plus}
          label={createAction.label}
          onPress={() => closeAndRun(createAction.onPress)}
        />
      )}
    </>
  );
}

/** Picks one option, or one action of a menu, and closes. Long lists get a search field. */
export function OptionSheet<Value>({
  isOpen,
  title,
  ...listProps
}: OptionListProps<Value> & Pick<SheetProps, 'isOpen' | 'title'>): ReactElement {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={listProps.onClose}
      title={title}
      isTall={listProps.options.length >= MIN_SEARCHABLE_OPTION_COUNT}
    >
      <OptionList {...listProps} />
    </Sheet>
  );
}
