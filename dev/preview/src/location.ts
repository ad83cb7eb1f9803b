import type { LocationService } from '../../../apps/mobile/src/services/app-services';

export const location: LocationService = {
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'undetermined' : state;
  },

  requestPosition: () =>
    new Promise((resolve, reject) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ latitude: coords.latitude, longitude: coords.longitude }),
        (error) =>
          error.code === error.PERMISSION_DENIED ? resolve(null) : reject(new Error(error.message)),
      );
    }),
};
