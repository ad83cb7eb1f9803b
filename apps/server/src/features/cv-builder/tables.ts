import type { CvContent } from '@relais/contracts';

import type { Json } from '../../database/column-types';

export interface CvBuilderTables {
  /** The form behind the user's last built CV. */
  cvContents: { userId: string; content: Json<CvContent> };
}
