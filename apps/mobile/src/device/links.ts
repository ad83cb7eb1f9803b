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

  addUrlListener(onUrl) {
    void Linking.getInitialURL().then((url) => url && onUrl(url));
    const subscription = Linking.addEventListener('url', ({ url }) => onUrl(url));
    return () => subscription.remove();
  },
};
