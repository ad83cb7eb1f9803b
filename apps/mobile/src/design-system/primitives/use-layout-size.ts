import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '../../services/capture-services';

/** The size of the view that receives the returned `onLayout`; zero until its first layout. */
export function useLayoutSize(): [size: Size, onLayout: (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return [
    size,
    ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height }),
  ];
}
