import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Size } from '../../services/capture-services';
import { rotateSize } from '../capture/crop-geometry';

interface RotatedViewProps {
  /** The size of the parent, which the view fills after its rotation. */
  size: Size;
  rotationDegrees: number;
  children: ReactNode;
}

export function RotatedView({ size, rotationDegrees, children }: RotatedViewProps): ReactElement {
  const { width, height } = rotateSize(size, rotationDegrees);
  return (
    <View
      style={{
        position: 'absolute',
        left: (size.width - width) / 2,
        top: (size.height - height) / 2,
        width,
        height,
        transform: [{ rotate: `${rotationDegrees}deg` }],
      }}
    >
      {children}
    </View>
  );
}
