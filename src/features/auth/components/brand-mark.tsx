import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function BrandMark(): ReactElement {
  return (
    <View aria-hidden className="size-11 overflow-hidden rounded-tile">
      <Image source={require('../../../../assets/icon.png')} style={{ flex: 1 }} />
    </View>
  );
}
