import * as Location from 'expo-location';

import type { LocationService } from '../services/app-services';
import { convertPermission } from './convert-permission';

const MAX_POSITION_AGE_MS = 5 * 60_000;

export const location: LocationService = {
  async getPermission() {
    return convertPermission(await Location.getForegroundPermissionsAsync());
  },

  async requestPosition() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return null;
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }));
    return { latitude: coords.latitude, longitude: coords.longitude };
  },
};
