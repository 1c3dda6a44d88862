import { type ReactElement, use } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';
import { PressableScale } from './pressable-scale';
import { IsInSheetContext } from './sheet';
import { Text } from './text';

const controlStyles = tv({
  slots: {
    track: 'flex-row rounded-full bg-card px-1',
    segment: 'min-h-10 items-center justify-center rounded-full px-2',
    label: '',
  },
  variants: {
    isInSheet: { true: { track: 'bg-inset' } },
    isSelected: { true: { segment: 'bg-accent-tint', label: 'font-semibold' } },
  },
  compoundVariants: [{ isInSheet: true, isSelected: true, class: { segment: 'bg-card' } }],
});

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { track, segment, label } = controlStyles({ isInSheet: use(IsInSheetContext) });
  const hasManyOptions = options.length > 2;
  return (
    <View role="tablist" className={track()}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            className={hasManyOptions ? 'shrink grow py-1' : 'flex-1 py-1'}
            onPress={() => onChange(option.value)}
          >
            <View className={segment({ isSelected })}>
              <Text
                variant={hasManyOptions ? 'secondary' : 'body'}
                tone={isSelected ? 'accent' : 'muted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                className={label({ isSelected })}
              >
                {option.label}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}
