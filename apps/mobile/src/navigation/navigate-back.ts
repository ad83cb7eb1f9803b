import { router } from 'expo-router';

export function navigateHome(): void {
  router.dismissTo('/start');
}

/** A screen opened from a link or a notification may have no previous screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else navigateHome();
}
