import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useServices } from './use-services';

const subscribeToFocus = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);

/** Renders again when the app returns to the foreground, so a cached row expires offline too. */
export function useCurrentTime(): Date {
  useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
  return useServices().clock.getCurrentTime();
}
