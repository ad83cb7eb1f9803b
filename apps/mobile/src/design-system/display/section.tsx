import type { ReactElement, ReactNode } from 'react';

import { Column, Row } from '../primitives/box';
import { Text } from '../primitives/text';

interface SectionProps {
  title: string;
  /** Secondary text, or a TextLink, at the end of the heading. */
  accessory?: ReactNode;
  /** A smaller heading, for forms and sheets. */
  isCompact?: boolean;
  children?: ReactNode;
}

export function Section({ title, accessory, isCompact, children }: SectionProps): ReactElement {
  return (
    <Column gap={isCompact ? 8 : 12} style={{ marginTop: 4 }}>
      <Row gap={8} justify="space-between" isWrapping>
        <Text role="heading" variant={isCompact ? 'bodyStrong' : 'titleSmall'}>
          {title}
        </Text>
        {typeof accessory === 'string' ? (
          <Text variant="label" color="textSecondary">
            {accessory}
          </Text>
        ) : (
          accessory
        )}
      </Row>
      {children}
    </Column>
  );
}

/** The large title and sentence that open a form or a status screen. */
export function PageHeading({
  title,
  subtitle,
}: {
  title: string;
  subtitle?: string;
}): ReactElement {
  return (
    <Column gap={4} style={{ marginBottom: 4 }}>
      <Text role="heading" variant="titleLarge">
        {title}
      </Text>
      {!!subtitle && <Text color="textSecondary">{subtitle}</Text>}
    </Column>
  );
}
