import { Linking, Platform } from 'react-native';

import type { Links } from '../services/app-services';

const DIRECTIONS_URL_PREFIX =
  Platform.OS === 'ios'
    ? 'https://maps.apple.com/?daddr='
    : 'https://www.google.com/maps/dir/?api=1&destination=';

export const links: Links = {
  openUrl: (url) => Linking.openURL(url),
  openDirections: (address) => Linking.openURL(DIRECTIONS_URL_PREFIX + encodeURIComponent(address)),
  openSystemSettings: () => Linking.openSettings(),
};
