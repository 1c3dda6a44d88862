import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface PickerSheetProps {
  accentColor: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(): void;
  onDismiss(): void;
  children: ReactNode;
}

/** The Cancel and Confirm bar that an inline date picker lacks. A system modal, so it also covers a modal form. */
export function PickerSheet(props: PickerSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const buttons = [
    { label: props.cancelLabel, onPress: props.onDismiss, fontWeight: '400' },
    { label: props.confirmLabel, onPress: props.onConfirm, fontWeight: '600' },
  ] as const;

  return (
    <Modal transparent animationType="fade" onRequestClose={props.onDismiss}>
      <Pressable accessible={false} style={styles.backdrop} onPress={props.onDismiss} />
      <View className="rounded-t-sheet bg-card" style={[styles.sheet, { paddingBottom: insets.bottom + 12 }]}>
        <View style={styles.toolbar}>
          {buttons.map(({ label, onPress, fontWeight }) => (
            <Pressable
              key={label}
              role="button"
              onPress={onPress}
              style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
            >
              <Text style={[styles.label, { color: props.accentColor, fontWeight }]}>{label}</Text>
            </Pressable>
          ))}
        </View>
        {props.children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.45)' },
  sheet: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center' },
  toolbar: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-between', padding: 4 },
  button: { minHeight: 48, justifyContent: 'center', paddingHorizontal: 20 },
  pressedButton: { opacity: 0.6 },
  label: { fontFamily: 'Outfit', fontSize: 17 },
});
