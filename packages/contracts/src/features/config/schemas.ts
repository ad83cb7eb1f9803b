import { boolean, number, object, string, type InferType, type ObjectSchema } from 'yup';

import bundledFeatureFlags from './feature-flags.json' with { type: 'json' };

export type FeatureFlags = typeof bundledFeatureFlags;
export type FeatureFlag = keyof FeatureFlags;

export const BUNDLED_FEATURE_FLAGS: FeatureFlags = bundledFeatureFlags;

const featureFlagsSchema: ObjectSchema<FeatureFlags> = object({
  advances_enabled: boolean().required(),
  map_view: boolean().required(),
  near_me_search: boolean().required(),
});

export const appConfigSchema = object({
  featureFlags: featureFlagsSchema,
  minimumWageCents: number().integer().required(),
  minimumAppVersion: string().required(),
});
export type AppConfig = InferType<typeof appConfigSchema>;
