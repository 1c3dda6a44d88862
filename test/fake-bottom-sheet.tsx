import { useImperativeHandle } from 'react';
import { ScrollView } from 'react-native';

// The library's own mock never calls onDismiss, so a closed sheet would stay on screen.
export function BottomSheetModal({ ref, onDismiss, children }) {
  useImperativeHandle(ref, () => ({ present() {}, dismiss: onDismiss }));
  return children;
}

export function BottomSheetModalProvider({ children }) {
  return children;
}

export const BottomSheetScrollView = ScrollView;
