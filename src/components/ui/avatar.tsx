import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word = '') => [...word][0]?.toUpperCase()).join('');
}

export function Avatar({ name, isOnCard = false }: { name: string; isOnCard?: boolean }): ReactElement {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${isOnCard ? 'size-11 bg-accent-tint' : 'size-12 bg-card'}`}
    >
      <Text variant="label" tone="accent">
        {getInitials(name)}
      </Text>
    </View>
  );
}
