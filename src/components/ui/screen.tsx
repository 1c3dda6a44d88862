import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { CARD_GAP, GUTTER } from '@/theme/layout';
import { useThemeColor } from '@/theme/use-theme-colors';
import { useBottomInset, useTopInset } from './use-screen-insets';

const GRADIENT_STYLE = { position: 'absolute', top: 0, left: 0, right: 0, height: 340 } as const;

interface ScreenProps {
  /** Stays at the top, inside the gutters. */
  header?: ReactNode;
  /** The main action: stays above the keyboard and the safe area. */
  footer?: ReactNode;
  /** False when the child is a list that scrolls itself and sets its own gutters. */
  isScrollable?: boolean;
  /** The child reaches under the status bar, as a map does, and keeps its own controls clear of it. */
  isFullBleed?: boolean;
  /** Enables pull to refresh. The spinner shows until the promise resolves. */
  onRefresh?: () => Promise<void>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  onRefresh,
  isFullBleed = false,
  children,
}: ScreenProps): ReactElement {
  const topInset = useTopInset();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const gradientColors = [useThemeColor('gradientStart'), useThemeColor('background')] as const;
  const paddingBottom = GUTTER + (footer ? 0 : bottomInset);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const accentColor = useThemeColor('accent');
  const cardColor = useThemeColor('card');

  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={accentColor}
      colors={[accentColor]}
      progressBackgroundColor={cardColor}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: isFullBleed ? 0 : topInset }}>
      <LinearGradient colors={gradientColors} style={GRADIENT_STYLE} />
      {header && <View className="gap-3 px-5 pb-3">{header}</View>}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + GUTTER}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={{ flexGrow: 1, gap: CARD_GAP, paddingHorizontal: GUTTER, paddingBottom }}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - bottomInset)}
        >
          <View className="gap-2 bg-background px-5 pt-3" style={{ paddingBottom: bottomInset + CARD_GAP }}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
