import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS_MS } from '../../design-system';
import type { Size } from '../../services/capture-services';
import { applyPan, applyZoom, IDENTITY_TRANSFORM } from './zoom-transform';

const DOUBLE_TAP_FACTOR = 2.5;

export interface Zoom {
  gesture: ComposedGesture;
  contentStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** The scale after the last gesture or button press. */
  scale: number;
  multiplyScale: (factor: number) => void;
}

export function useZoom(viewport: Size): Zoom {
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const [scale, setScale] = useState(1);

  function multiplyScale(
    factor: number,
    focalPoint = { x: viewport.width / 2, y: viewport.height / 2 },
  ): void {
    const target = applyZoom(
      transform.get(),
      (scale * factor) / transform.get().scale,
      focalPoint,
      viewport,
    );
    transform.set(withTiming(target, { duration: DURATIONS_MS.selection }));
    setScale(target.scale);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      transform.set(applyZoom(transform.get(), scaleChange, { x: focalX, y: focalY }, viewport));
    })
    .onEnd(() => scheduleOnRN(setScale, transform.get().scale));
  // Disabled at scale 1, so that a drag scrolls the screen around the image.
  const pan = Gesture.Pan()
    .enabled(scale > 1)
    .minDistance(4)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.set(applyPan(transform.get(), changeX, changeY, viewport));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .runOnJS(true)
    .onStart(({ x, y }) => multiplyScale(scale > 1 ? 0 : DOUBLE_TAP_FACTOR, { x, y }));

  const contentStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateX: transform.get().x },
      { translateY: transform.get().y },
      { scale: transform.get().scale },
    ],
  }));
  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    contentStyle,
    scale,
    multiplyScale,
  };
}
