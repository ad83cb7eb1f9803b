import type { ReactElement, ReactNode } from 'react';

import { Illustration, type IllustrationName } from '../illustrations/illustration';
import { Column } from '../primitives/box';
import { Text } from '../primitives/text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** The action that leads out of this state. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column
      gap={20}
      justify="center"
      style={{
        flexGrow: 1,
        width: '100%',
        maxWidth: 420,
        alignSelf: 'center',
        paddingVertical: 16,
      }}
    >
      <Illustration name={illustration} />
      <Column gap={8}>
        <Text role="heading" variant="titleMedium" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {children && <Column gap={8}>{children}</Column>}
    </Column>
  );
}
