import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import type { MapViewProps } from '../services/map-view';

/** Google Maps anchors a marker at its bottom edge by default; Apple Maps at its centre. */
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Without an API key in the manifest, Google Maps terminates the app when its view mounts. */
export const isMapAvailable =
  Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true;

export function DeviceMapView({
  size,
  region,
  markers,
  colorScheme,
  onRegionChange,
}: MapViewProps): ReactElement {
  return (
    <MapView
      style={size}
      region={region}
      userInterfaceStyle={colorScheme}
      // Clustering assumes a flat map with north at the top.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onRegionChangeComplete={(visibleRegion) => onRegionChange(visibleRegion)}
    >
      {markers.map(({ id, position, accessibilityLabel, content, onPress }) => (
        <Marker
          key={id}
          coordinate={position}
          anchor={CENTER_ANCHOR}
          accessibilityLabel={accessibilityLabel}
          onPress={onPress}
        >
          {content}
        </Marker>
      ))}
    </MapView>
  );
}
