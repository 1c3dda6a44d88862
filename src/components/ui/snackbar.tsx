import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { UNDO_DURATION_MS } from '@/data/sync/undo-hold';
import { GUTTER } from '@/theme/layout';
import { Entrance } from './entrance';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

/** Clears the tab bar and a screen's main action. */
const BOTTOM_OFFSET = 88;
const FRAME_STYLE = { position: 'absolute', left: GUTTER, right: GUTTER, pointerEvents: 'box-none' } as const;

interface Snackbar {
  message: string;
  action?: { label: string; onPress: () => void };
}

const useSnackbarStore = create<{ snackbar: Snackbar | null }>(() => ({ snackbar: null }));

export function showSnackbar(snackbar: Snackbar): void {
  useSnackbarStore.setState({ snackbar });
  AccessibilityInfo.announceForAccessibility(snackbar.message);
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ snackbar: null });
}

export function SnackbarHost(): ReactElement | null {
  const { snackbar } = useSnackbarStore();
  const bottomInset = useSafeAreaInsets().bottom;

  useEffect(() => {
    if (!snackbar) return;
    const timer = setTimeout(hideSnackbar, UNDO_DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar]);

  if (!snackbar) return null;
  const { message, action } = snackbar;
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }} style={[FRAME_STYLE, { bottom: bottomInset + BOTTOM_OFFSET }]}>
      <Entrance key={message}>
        <View role="status" className="min-h-14 flex-row items-center gap-2 rounded-tile bg-foreground px-4 shadow-lg">
          <Text tone="background" className="flex-1 py-3 font-medium">
            {message}
          </Text>
          {action && (
            <PressableScale
              className="min-h-12 min-w-12 items-end justify-center"
              onPress={() => {
                hideSnackbar();
                action.onPress();
              }}
            >
              <Text variant="label" tone="background" className="underline">
                {action.label}
              </Text>
            </PressableScale>
          )}
        </View>
      </Entrance>
    </KeyboardStickyView>
  );
}
