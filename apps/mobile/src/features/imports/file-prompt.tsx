import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, IconTile, Text, useTheme, type IconComponent } from '../../design-system';

interface FilePromptProps {
  icon: IconComponent;
  title: string;
  message: string;
  limits: string;
  /** The button that opens the file picker. */
  children: ReactNode;
}

export function FilePrompt({
  icon,
  title,
  message,
  limits,
  children,
}: FilePromptProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Column
      fill="surface"
      radius="card"
      padding={24}
      align="center"
      justify="center"
      style={[styles.frame, { borderColor: colors.borderStrong }]}
    >
      <Column gap={12} style={styles.content}>
        <Column align="center">
          <IconTile icon={icon} size="large" />
        </Column>
        <Text role="heading" variant="titleMedium" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
        {children}
        <Text variant="caption" color="textSecondary" align="center">
          {limits}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, borderWidth: 1, borderStyle: 'dashed' },
  content: { width: '100%', maxWidth: 420 },
});
