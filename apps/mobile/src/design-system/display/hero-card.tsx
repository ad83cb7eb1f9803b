import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Column, Row } from '../primitives/box';
import { Text } from '../primitives/text';
import { RADII } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Card, type CardProps } from './card';

const PATTERN_SIZE = 88;

interface HeroCardProps extends Partial<Omit<CardProps, 'fill' | 'padding'>> {
  /** With a heading, the card also draws its corner pattern. */
  heading?: { overline: string; title: string; subtitle?: string };
}

function CornerPattern(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.pattern}>
      <Svg width={PATTERN_SIZE} height={PATTERN_SIZE} viewBox="0 0 88 88">
        <Path
          d="M0 0h44v44A44 44 0 0 1 0 0zM44 44h44v44a44 44 0 0 1-44-44z"
          fill={colors.brandElevated}
        />
        <Path d="M44 0a44 44 0 0 1 44 44A44 44 0 0 1 44 0z" fill={colors.accent} />
      </Svg>
    </View>
  );
}

/** The brand-coloured card; one a screen. Its text is `onBrand`, `onBrandSecondary` or `accent`. */
export function HeroCard({ heading, children, style, ...cardProps }: HeroCardProps): ReactElement {
  return (
    <Card fill="brand" padding={20} style={[styles.card, style]} {...cardProps}>
      {heading && <CornerPattern />}
      {heading && (
        <Column gap={2} style={styles.heading}>
          <Text variant="labelStrong" color="accent">
            {heading.overline}
          </Text>
          <Text variant="titleMedium" color="onBrand">
            {heading.title}
          </Text>
          {!!heading.subtitle && <Text color="onBrandSecondary">{heading.subtitle}</Text>}
        </Column>
      )}
      {children}
    </Card>
  );
}

/** Labelled values side by side, under a rule, inside a HeroCard. */
export function HeroFacts({ facts }: { facts: { label: string; value: string }[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      gap={12}
      align="stretch"
      isWrapping
      style={[styles.facts, { borderColor: colors.brandElevated }]}
    >
      {facts.map(({ label, value }, index) => (
        <Column
          key={label}
          gap={2}
          style={
            index < facts.length - 1 && [
              styles.separatedFact,
              { borderColor: colors.brandElevated },
            ]
          }
        >
          <Text variant="label" color="onBrandSecondary">
            {label}
          </Text>
          <Text variant="bodyStrong" color="onBrand">
            {value}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.heroCard, overflow: 'hidden' },
  pattern: { position: 'absolute', top: 0, right: 0 },
  heading: { paddingRight: 28 },
  facts: { paddingTop: 12, borderTopWidth: 1 },
  separatedFact: { flexGrow: 1, paddingRight: 12, borderRightWidth: 1 },
});
