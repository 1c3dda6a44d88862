import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { CaptureSubject } from '@/components/media/capture-photo';

/** Width over height: a till receipt, and the front of a licence. */
const ASPECT_RATIOS: Record<CaptureSubject, number> = { receipt: 0.58, licence: 1.45 };
const MARGIN = 24;

const CORNER_CLASS_NAMES = [
  'top-0 left-0 rounded-tl-tile border-t-4 border-l-4',
  'top-0 right-0 rounded-tr-tile border-t-4 border-r-4',
  'bottom-0 left-0 rounded-bl-tile border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-tile border-b-4 border-r-4',
];

/** Dims the preview around the largest frame of the subject's shape. The photo itself is not cropped. */
export function FramingGuide({ subject }: { subject: CaptureSubject }): ReactElement {
  const [area, setArea] = useState({ width: 0, height: 0 });
  const aspectRatio = ASPECT_RATIOS[subject];
  const width = Math.max(Math.min(area.width - 2 * MARGIN, (area.height - 2 * MARGIN) * aspectRatio), 0);

  return (
    <View aria-hidden className="absolute inset-0" onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      <View className="flex-1 bg-background opacity-60" />
      <View className="z-10 flex-row">
        <View className="flex-1 bg-background opacity-60" />
        <View className="z-10" style={{ width, height: width / aspectRatio }}>
          <View className="absolute -inset-1">
            {CORNER_CLASS_NAMES.map((className) => (
              <View key={className} className={`absolute size-10 border-accent ${className}`} />
            ))}
          </View>
        </View>
        <View className="flex-1 bg-background opacity-60" />
      </View>
      <View className="flex-1 bg-background opacity-60" />
    </View>
  );
}
