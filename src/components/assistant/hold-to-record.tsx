import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import type { VoiceRecorder } from './voice-recorder';

const HOLD_DELAY_MS = 250;
/** In dp and in any direction, since the button can be at either edge of the screen. */
const CANCEL_DISTANCE = 90;

/** For the button inside `HoldToRecord`: a Pressable that has a long press does not report its release as a tap. */
export const HOLD_BUTTON_PROPS = { delayLongPress: HOLD_DELAY_MS, onLongPress: (): void => {} };

function createHoldGesture(recorder: VoiceRecorder, testId: string): PanGesture {
  return Gesture.Pan()
    .withTestId(testId)
    .activateAfterLongPress(HOLD_DELAY_MS)
    .runOnJS(true)
    .onStart(() => recorder.start('hold'))
    .onUpdate(({ translationX, translationY }) =>
      recorder.armCancel(Math.hypot(translationX, translationY) > CANCEL_DISTANCE),
    )
    .onEnd(() => void recorder.finish());
}

interface HoldToRecordProps {
  recorder: VoiceRecorder;
  testId: string;
  /** A button with `HOLD_BUTTON_PROPS`, which still gets its taps. */
  children: ReactNode;
}

/** Records while `children` is held. The gesture takes the touch from a scroll view around it. */
export function HoldToRecord({ recorder, testId, children }: HoldToRecordProps): ReactElement {
  const gesture = useMemo(() => createHoldGesture(recorder, testId), [recorder, testId]);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
