import type { Permission } from '../services/permission';

/**
 * Android's `status` is `denied` in cases where it still shows its dialog: before the first
 * notification request, after one refusal, and after a one-time grant has expired.
 */
export function convertPermission(response: {
  granted: boolean;
  canAskAgain: boolean;
}): Permission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}
