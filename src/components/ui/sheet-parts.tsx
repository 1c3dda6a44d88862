import { BottomSheetBackdrop, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

// The library's own parts have English labels, and its background and handle pose as sliders to screen readers.

export function SheetBackdrop(props: ComponentProps<typeof BottomSheetBackdrop>): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.closeSheetHint')}
    />
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View className="rounded-t-sheet bg-card" style={[style, { pointerEvents: 'none' }]} />;
}

export function SheetHandle(): ReactElement {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-10 rounded-full bg-border" />
    </View>
  );
}
