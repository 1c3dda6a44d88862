import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatMoneyParts } from '@/domain/money';
import { useLanguage } from '@/i18n/use-language';
import { MAX_FONT_SCALE } from '@/theme/layout';
import { Text } from './ui/text';

const HERO_FONT_SIZE = 40;
const FRACTION_SCALE = 0.55;
/** The mean advance of a bold Outfit figure or separator, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.55;

/** A card's main figure, with smaller cents. It shrinks to fit one line, and a loss is red. */
export function HeroAmount({ cents, testID }: { cents: number; testID?: string }): ReactElement {
  const { whole, fraction } = formatMoneyParts(cents, useLanguage());
  const [width, setWidth] = useState(0);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const textWidthEm = (whole.length + fraction.length * FRACTION_SCALE) * CHARACTER_WIDTH_EM * fontScale;
  const fontSize = width === 0 ? HERO_FONT_SIZE : Math.min(HERO_FONT_SIZE, Math.floor(width / textWidthEm));

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Text
        testID={testID}
        variant="hero"
        tone={cents < 0 ? 'negative' : 'foreground'}
        numberOfLines={1}
        style={{ fontSize }}
      >
        {whole}
        <Text
          variant="hero"
          tone={cents < 0 ? 'negative' : 'muted'}
          className="font-medium tracking-normal"
          style={{ fontSize: fontSize * FRACTION_SCALE }}
        >
          {fraction}
        </Text>
      </Text>
    </View>
  );
}
