import {
  getDocumentIssue,
  getDocumentState,
  type DocumentIssue,
  type DocumentRow,
  type DocumentState,
} from '@relais/contracts';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';

import type { IconComponent, Tone } from '../../design-system';

type DisplayState = DocumentState | DocumentIssue;

/** In list order: the states that need action come first. */
export const STATE_STYLES = {
  missing: { tone: 'neutral', icon: Plus },
  rejected: { tone: 'danger', icon: X },
  expired: { tone: 'warning', icon: TriangleAlert },
  expiring: { tone: 'warning', icon: TriangleAlert },
  pending: { tone: 'info', icon: Clock },
  valid: { tone: 'success', icon: Check },
} satisfies Record<DisplayState, { tone: Tone; icon: IconComponent }>;

export function getDisplayState(row: DocumentRow, currentTime: Date): DisplayState {
  return getDocumentIssue(row, currentTime) ?? getDocumentState(row, currentTime);
}

export function sortByUrgency<Row extends DocumentRow>(rows: Row[], currentTime: Date): Row[] {
  const getRank = (row: Row): number =>
    Object.keys(STATE_STYLES).indexOf(getDisplayState(row, currentTime));
  return [...rows].sort((first, second) => getRank(first) - getRank(second));
}
