import { useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Column, MIN_TARGET_SIZE, useLayoutSize, useTheme } from '../../../design-system';
import { RotatedView } from '../../files/rotated-view';
import type { ImagePage } from '../captured-pages';
import {
  convertCropToPixels,
  CORNER_NAMES,
  fitSize,
  rotateCrop,
  rotateSize,
  type Crop,
} from '../crop-geometry';
import { CropHandle } from './crop-handle';

export function CropEditor({
  page,
  onChange,
}: {
  page: ImagePage;
  onChange: (page: ImagePage) => void;
}): ReactElement {
  const { colors } = useTheme();
  const [editorSize, onLayout] = useLayoutSize();
  const [draggedCrop, setDraggedCrop] = useState<Crop | null>(null);
  const { width, height } = fitSize(
    rotateSize(page.size, page.rotationDegrees),
    editorSize,
    MIN_TARGET_SIZE / 2,
  );
  const imageFrame = {
    x: (editorSize.width - width) / 2,
    y: (editorSize.height - height) / 2,
    width,
    height,
  };
  const savedCrop = rotateCrop(page.crop, page.rotationDegrees);
  const shownCrop = draggedCrop ?? savedCrop;
  const region = convertCropToPixels(shownCrop, imageFrame);
  const regionPath = `M${region.x} ${region.y}h${region.width}v${region.height}h${-region.width}z`;

  function saveCrop(crop: Crop): void {
    setDraggedCrop(null);
    onChange({ ...page, crop: rotateCrop(crop, 360 - page.rotationDegrees) });
  }

  return (
    <Column isFlexible onLayout={onLayout}>
      <Column
        style={{ position: 'absolute', left: imageFrame.x, top: imageFrame.y, width, height }}
      >
        <RotatedView size={imageFrame} rotationDegrees={page.rotationDegrees}>
          <Image source={{ uri: page.uri }} resizeMethod="resize" style={{ flex: 1 }} />
        </RotatedView>
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <Path
            d={`M0 0H${width}V${height}H0z${regionPath}`}
            fillRule="evenodd"
            fill={colors.scrim}
          />
          <Path d={regionPath} fill="none" stroke={colors.accent} strokeWidth={2} />
        </Svg>
      </Column>
      {CORNER_NAMES.map((corner) => (
        <CropHandle
          key={corner}
          corner={corner}
          imageFrame={imageFrame}
          savedCrop={savedCrop}
          shownCrop={shownCrop}
          onDrag={setDraggedCrop}
          onRelease={saveCrop}
        />
      ))}
    </Column>
  );
}
