import type { Position } from '@relais/contracts';
import type { ReactElement } from 'react';

import type { Size } from './capture-services';

/** A centre, and the visible height and width in degrees. */
export interface MapRegion extends Position {
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface MapMarker {
  id: string;
  position: Position;
  accessibilityLabel: string;
  /** Drawn centred on `position`. */
  content: ReactElement;
  onPress: () => void;
}

export interface MapViewProps {
  /** In points. */
  size: Size;
  /** The map moves to it whenever its values change. */
  region: MapRegion;
  /** The centre of the search. */
  origin: Position;
  markers: MapMarker[];
  colorScheme: 'light' | 'dark';
  /** Called when a pan or a zoom ends. */
  onRegionChange: (region: MapRegion) => void;
}
