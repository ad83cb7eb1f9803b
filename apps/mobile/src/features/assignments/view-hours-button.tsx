import type { Assignment } from '@relais/contracts';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { Button } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';

interface ViewHoursButtonProps {
  assignment: Assignment;
  label: string;
  getPath: (date: string) => string;
}

/** Opens the assignment's latest week. Renders nothing unless it has started. */
export function ViewHoursButton({
  assignment: { status, endDate },
  label,
  getPath,
}: ViewHoursButtonProps): ReactElement | null {
  const { today } = useFormats();
  if (status === 'planned' || status === 'cancelled') return null;
  return (
    <Button
      variant="accent"
      isCompact
      isFlexible
      icon={Clock}
      label={label}
      onPress={() => router.push(getPath(status === 'ended' ? endDate : today))}
    />
  );
}
