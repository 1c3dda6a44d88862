import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ScopedTheme } from 'uniwind';
import { useBottomInset, useTopInset } from '@/components/ui/use-screen-insets';
import { GUTTER } from '@/theme/layout';

interface DarkScreenProps {
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A picture between two bars, dark in both themes, as in the phone's own camera and gallery. */
export function DarkScreen({ header, footer, children }: DarkScreenProps): ReactElement {
  const insetStyle = { paddingTop: useTopInset(), paddingBottom: useBottomInset() + GUTTER };
  return (
    <ScopedTheme theme="dark">
      <View className="flex-1 gap-4 bg-background" style={insetStyle}>
        <StatusBar style="light" />
        <View className="px-5">{header}</View>
        <View className="flex-1 justify-center overflow-hidden">{children}</View>
        <View className="px-5">{footer}</View>
      </View>
    </ScopedTheme>
  );
}
