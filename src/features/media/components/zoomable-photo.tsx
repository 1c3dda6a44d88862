import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ENTER_TIMING } from '@/theme/motion';
import { DOUBLE_TAP_SCALE, NO_ZOOM, panZoom, scaleZoom, type Size } from '../zoom';

export function ZoomablePhoto({ uri, label }: { uri: string; label: string }): ReactElement {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const zoom = useSharedValue({ ...NO_ZOOM });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, viewport));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const target = zoom.get().scale > 1 ? NO_ZOOM : scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, viewport);
      zoom.set(withTiming({ ...target }, ENTER_TIMING));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View collapsable={false} className="flex-1" onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={uri}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            draggable={false}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
