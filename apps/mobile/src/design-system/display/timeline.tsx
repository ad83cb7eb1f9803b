import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../primitives/box';
import { Icon, type IconComponent } from '../primitives/icon';
import { Text } from '../primitives/text';
import { useTheme } from '../theme/theme';

const NODE_FILLS = { completed: 'primary', current: 'accent', upcoming: 'transparent' } as const;

export interface TimelineStep {
  state: keyof typeof NODE_FILLS;
  title: string;
  subtitle: string;
  /** Shown in the node of the current step. */
  icon?: IconComponent;
  content?: ReactNode;
}

function TimelineNode({ state, icon = Check }: TimelineStep): ReactElement {
  const { colors } = useTheme();
  return (
    <Column
      fill={NODE_FILLS[state]}
      radius="full"
      align="center"
      justify="center"
      style={[
        styles.node,
        state === 'upcoming' && { borderWidth: 2, borderColor: colors.borderStrong },
      ]}
    >
      {state === 'completed' && <Icon icon={Check} color="onPrimary" size={16} />}
      {state === 'current' && <Icon icon={icon} color="onAccent" size={16} />}
    </Column>
  );
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactElement {
  return (
    <Column role="list">
      {steps.map((step, index) => {
        const nextStep = steps[index + 1];
        return (
          <Row key={index} accessible role="listitem" gap={12} align="stretch">
            <Column align="center">
              <TimelineNode {...step} />
              {nextStep && (
                <Column
                  isFlexible
                  fill={nextStep.state === 'upcoming' ? 'border' : 'primary'}
                  style={styles.line}
                />
              )}
            </Column>
            <Column gap={8} isFlexible style={[styles.texts, nextStep && styles.spacedTexts]}>
              <Column>
                <Text
                  variant="bodyStrong"
                  color={step.state === 'upcoming' ? 'textSecondary' : 'text'}
                >
                  {step.title}
                </Text>
                <Text variant="label" color="textSecondary">
                  {step.subtitle}
                </Text>
              </Column>
              {step.content}
            </Column>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  node: { width: 28, height: 28 },
  line: { width: 2, marginVertical: 4 },
  texts: { paddingTop: 3 },
  spacedTexts: { paddingBottom: 24 },
});
