import { type RefObject, useRef } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** The ref of an input, and the props that make another input's return key focus it. */
export function useNextInput(): [RefObject<TextInput | null>, TextInputProps] {
  const inputRef = useRef<TextInput>(null);
  return [
    inputRef,
    { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => inputRef.current?.focus() },
  ];
}
