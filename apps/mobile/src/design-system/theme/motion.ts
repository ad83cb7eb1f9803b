import type { ViewStyle } from 'react-native';
import {
  cubicBezier,
  type CSSAnimationKeyframes,
  type CSSAnimationProperties,
  type CSSTransitionProperties,
} from 'react-native-reanimated';

const EASING = cubicBezier(0.2, 0, 0, 1);

/** The style of an Animated view that plays `keyframes` once, when it mounts. */
export function createAnimation(
  keyframes: CSSAnimationKeyframes<ViewStyle>,
  durationMs: number,
): CSSAnimationProperties<ViewStyle> {
  return {
    animationName: keyframes,
    animationDuration: durationMs,
    animationTimingFunction: EASING,
  };
}

export function createFadeIn(durationMs: number): CSSAnimationProperties<ViewStyle> {
  return createAnimation({ from: { opacity: 0 } }, durationMs);
}

/** The style of an Animated view that animates each change of `properties`. */
export function createTransition(
  properties: CSSTransitionProperties['transitionProperty'],
  durationsMs: number | number[],
): CSSTransitionProperties {
  return {
    transitionProperty: properties,
    transitionDuration: durationsMs,
    transitionTimingFunction: EASING,
  };
}
