import type { ComponentProps, ReactElement } from 'react';

import { SegmentedControl } from '../../design-system';
import { useDiscardConfirmation } from './use-discard-confirmation';

/** The tabs above a QueueList. Changing the tab replaces the detail pane. */
export function QueueTabs<Value extends string>({
  options,
  value,
  onChange,
}: ComponentProps<typeof SegmentedControl<Value>>): ReactElement {
  const { requestChange, discardSheet } = useDiscardConfirmation(onChange, value);
  return (
    <>
      <SegmentedControl options={options} value={value} onChange={requestChange} />
      {discardSheet}
    </>
  );
}
