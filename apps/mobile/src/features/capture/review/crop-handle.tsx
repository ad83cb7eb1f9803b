import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';

import { Column, MIN_TARGET_SIZE, useTheme } from '../../../design-system';
import type { Rectangle } from '../../../services/capture-services';
import { CORNERS, moveCorner, type Corner, type Crop } from '../crop-geometry';

const ACCESSIBILITY_STEP_FRACTION = 0.05;

interface CropHandleProps {
  corner: Corner;
  /** The image's position in the editor. */
  imageFrame: Rectangle;
  /** The crop before the current drag. */
  savedCrop: Crop;
  shownCrop: Crop;
  onDrag: (crop: Crop) => void;
  onRelease: (crop: Crop) => void;
}

export function CropHandle({
  corner,
  imageFrame,
  savedCrop,
  shownCrop,
  onDrag,
  onRelease,
}: CropHandleProps): ReactElement {
  const { t } = useTranslation('capture');
  const { colors } = useTheme();
  const { horizontalEdge, verticalEdge } = CORNERS[corner];
  const getDraggedCrop = ({ translationX, translationY }: PanGestureHandlerEventPayload): Crop =>
    moveCorner(
      savedCrop,
      corner,
      translationX / imageFrame.width,
      translationY / imageFrame.height,
    );
  // Without a minimum distance, the drag activates before the scroll view can take the touch.
  const drag = Gesture.Pan()
    .minDistance(0)
    .runOnJS(true)
    .onUpdate((event) => onDrag(getDraggedCrop(event)))
    .onEnd((event) => onRelease(getDraggedCrop(event)));

  function moveByAccessibilityStep({ nativeEvent }: AccessibilityActionEvent): void {
    const outwardStep =
      ACCESSIBILITY_STEP_FRACTION * (nativeEvent.actionName === 'increment' ? 1 : -1);
    const deltaX = horizontalEdge === 'right' ? outwardStep : -outwardStep;
    const deltaY = verticalEdge === 'bottom' ? outwardStep : -outwardStep;
    onRelease(moveCorner(savedCrop, corner, deltaX, deltaY));
  }

  const position = {
    left: imageFrame.x + shownCrop[horizontalEdge] * imageFrame.width - MIN_TARGET_SIZE / 2,
    top: imageFrame.y + shownCrop[verticalEdge] * imageFrame.height - MIN_TARGET_SIZE / 2,
  };
  const areaFraction = (shownCrop.right - shownCrop.left) * (shownCrop.bottom - shownCrop.top);
  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="slider"
        aria-label={t(`corners.${corner}`)}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(areaFraction * 100)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={moveByAccessibilityStep}
        style={[styles.target, position]}
      >
        <Column
          fill="accent"
          radius="full"
          style={[styles.handle, { borderColor: colors.onAccent }]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: { width: 24, height: 24, borderWidth: 2 },
});
