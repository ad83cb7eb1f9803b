import type { Sector } from '@relais/contracts';

export interface ProfileTables {
  /** A user has a row once they have saved their profile. */
  profiles: {
    userId: string;
    desiredJobs: string[];
    sectors: Sector[];
    radiusKm: number;
    availableFrom: string | null;
    shareLocation: boolean;
    latitude: number | null;
    longitude: number | null;
  };
}
