import type { FeatureFlag } from '@relais/contracts';

import type { Config } from '../../config';
import { ForbiddenError } from '../../http/errors';

export function assertFeatureEnabled(config: Config, featureFlag: FeatureFlag): void {
  if (!config.featureFlags[featureFlag])
    throw new ForbiddenError('feature_disabled', `Feature flag ${featureFlag} is false`);
}
