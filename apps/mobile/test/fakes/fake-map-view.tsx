import { Pressable, View } from 'react-native';

/** One button a marker. Fire `regionChange` on "Native map" to pan or zoom. */
export function FakeMapView({ markers, onRegionChange }) {
  return (
    <View aria-label="Native map" onRegionChange={onRegionChange}>
      {markers.map(({ id, accessibilityLabel, content, onPress }) => (
        <Pressable key={id} role="button" aria-label={accessibilityLabel} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}
