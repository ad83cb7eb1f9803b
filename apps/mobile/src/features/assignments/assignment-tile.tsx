import type { Assignment } from '@relais/contracts';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import type { ReactElement } from 'react';

import { IconTile } from '../../design-system';
import { SectorTile } from '../offers/sectors/sector-tile';

export function AssignmentTile({ sector }: Pick<Assignment, 'sector'>): ReactElement {
  return sector ? <SectorTile sector={sector} /> : <IconTile icon={BriefcaseBusiness} />;
}
