import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useErrorTexts } from '../../i18n/use-error-texts';
import { useServices } from '../../runtime/use-services';
import { Banner } from '../display/banner';
import { useAnnouncement } from '../primitives/use-announcement';
import { DURATIONS_MS, RADII, SHADOWS } from '../theme/metrics';
import { createFadeIn } from '../theme/motion';

const TOAST_DURATION_MS = 4000;

interface Toasts {
  /** Confirms an action whose result is not visible on the screen. */
  showSuccess: (message: string) => void;
  /** Reports the failure of an action that has no form. */
  showError: (error: unknown) => void;
}

export function useToasts(): Toasts {
  const { toasts, playHaptic } = useServices();
  const { translateError } = useErrorTexts();
  return {
    showSuccess(message) {
      playHaptic('success');
      toasts.setState({ toast: { message, tone: 'success' } });
    },
    showError(error) {
      playHaptic('error');
      toasts.setState({ toast: { message: translateError(error), tone: 'danger' } });
    },
  };
}

export function ToastHost(): ReactElement | null {
  const { toasts } = useServices();
  const { toast } = useStore(toasts);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return undefined;
    const timeout = setTimeout(() => toasts.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast, toasts]);

  if (!toast) return null;
  return (
    <Animated.View
      accessible
      role="status"
      style={[styles.toast, { top: insets.top + 8 }, createFadeIn(DURATIONS_MS.selection)]}
    >
      <Banner tone={toast.tone} message={toast.message} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '90%',
    maxWidth: 440,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.page,
    pointerEvents: 'none',
  },
});
