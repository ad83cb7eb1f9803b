import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column, Row } from '../primitives/box';

/** Fields side by side, which stack on a narrow screen or with large text. */
export function FieldRow({
  children,
  minWidths = [],
}: {
  children: ReactNode;
  minWidths?: number[];
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap={12} align="flex-start" isWrapping>
      {Children.map(children, (child, index) => (
        <Column
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: (minWidths[index] ?? 140) * fontScale }}
        >
          {child}
        </Column>
      ))}
    </Row>
  );
}
