import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, GUTTER } from '@/theme/layout';
import { ENTER_TIMING } from '@/theme/motion';
import { SheetLayer } from './sheet-layers';
import { SheetBackdrop, SheetBackground, SheetHandle } from './sheet-parts';
import { hideSnackbar } from './snackbar';
import { Text } from './text';
import { useTopInset } from './use-screen-insets';

const TALL_SNAP_POINTS = ['90%'];

/** Controls take the inset surface inside a sheet, whose own colour is the card's. */
export const IsInSheetContext = createContext(false);

export interface SheetProps {
  isOpen: boolean;
  /** The user dismissed the sheet: the owner sets `isOpen` to false. */
  onClose: () => void;
  title: string;
  /** Keeps one height, for content that changes as the user types. */
  isTall?: boolean;
  /** Turns the downward swipe off, and leaves it to `onClose` whether a tap outside closes the sheet. */
  isGuarded?: boolean;
  /** Mounted only while the sheet shows, outside the screen's navigation context. */
  children: ReactNode;
}

export function Sheet(props: SheetProps): ReactElement | null {
  const [isMounted, setIsMounted] = useState(false);
  if (props.isOpen && !isMounted) setIsMounted(true);
  return isMounted ? <PresentedSheet {...props} onHidden={() => setIsMounted(false)} /> : null;
}

function useAndroidBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent(() => {
    onPress();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, []);
}

function PresentedSheet({
  isOpen,
  onClose,
  onHidden,
  title,
  isTall = false,
  isGuarded = false,
  children,
}: SheetProps & { onHidden: () => void }): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  // The library may call the `onDismiss` of an earlier render, whose `isOpen` is out of date.
  const isOpenRef = useRef(isOpen);
  // The sheet sizes itself to its content, so this padding also lifts a field above the keyboard.
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, keyboardHeight) + GUTTER;
  useAndroidBackButton(onClose);

  useEffect(() => {
    isOpenRef.current = isOpen;
    Keyboard.dismiss();
    if (!isOpen) return modalRef.current?.dismiss();
    hideSnackbar();
    modalRef.current?.present();
  }, [isOpen]);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      // null drops the library's English label and its slider role.
      accessibilityLabel={null}
      accessibilityRole={null}
      stackBehavior="push"
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      topInset={useTopInset()}
      animationConfigs={ENTER_TIMING}
      containerComponent={SheetLayer}
      enablePanDownToClose={!isGuarded}
      backdropComponent={
        isGuarded ? (props) => <SheetBackdrop {...props} pressBehavior={0} onPress={onClose} /> : SheetBackdrop
      }
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={() => {
        if (isOpenRef.current) onClose();
        onHidden();
      }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          collapsable={false}
          onAccessibilityEscape={onClose}
          // A closing sheet takes no second tap on its button.
          style={{ gap: CARD_GAP, paddingHorizontal: GUTTER, paddingBottom, pointerEvents: isOpen ? 'auto' : 'none' }}
        >
          <Text role="heading" variant="subtitle" className="pt-1">
            {title}
          </Text>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
