import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MotionView } from '@/components/ui/motion-view';
import { Text } from '@/components/ui/text';
import { ReplyBubble } from './bubble-frames';

const DOT_DELAYS_MS = [0, 160, 320];
const PULSE_DURATION_MS = 480;

export function TypingIndicator({ label }: { label: string }): ReactElement {
  return (
    <ReplyBubble className="flex-row items-center self-start">
      <View aria-hidden className="flex-row gap-1">
        {DOT_DELAYS_MS.map((delay) => (
          <MotionView
            key={delay}
            from={{ opacity: 0.25 }}
            animate={{ opacity: 1 }}
            transition={{ type: 'timing', duration: PULSE_DURATION_MS, delay, loop: true }}
          >
            <View className="size-2 rounded-full bg-accent" />
          </MotionView>
        ))}
      </View>
      <Text tone="muted">{label}</Text>
    </ReplyBubble>
  );
}
