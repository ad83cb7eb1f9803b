import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { NativeTheme } from '../services/app-services';

export function applyNativeTheme({ appearance, backgroundColor }: NativeTheme): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  void setBackgroundColorAsync(backgroundColor);
}
