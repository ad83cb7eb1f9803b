import type { Locale } from '@relais/contracts';
import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';

import { EmptyState, RADII, SCREEN_MARGIN, Text, useTheme } from '../design-system';
import { commonTranslations } from '../i18n/translations';

interface StartFailureScreenProps {
  locale: Locale;
  onRetry: () => void;
}

/** Rendered without an AppRuntime, which Button and useTranslation need. */
export function StartFailureScreen({ locale, onRetry }: StartFailureScreenProps): ReactElement {
  const { colors } = useTheme();
  const { startFailure, retry } = commonTranslations[locale];
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <EmptyState illustration="error" title={startFailure.title} message={startFailure.message}>
        <Pressable
          role="button"
          onPress={onRetry}
          style={({ pressed }) => [
            styles.button,
            { backgroundColor: colors.primary, opacity: pressed ? 0.8 : 1 },
          ]}
        >
          <Text variant="bodyStrong" color="onPrimary" align="center">
            {retry}
          </Text>
        </Pressable>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 64 },
  button: { minHeight: 56, justifyContent: 'center', borderRadius: RADII.full },
});
