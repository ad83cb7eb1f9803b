import type { ReactElement, ReactNode } from 'react';

import { Column, CardSegment, Section } from '../../design-system';

/** A row of a virtualized list that is drawn as titled cards. */
export interface SectionRow<Value> {
  id: string;
  value: Value;
  /** Set on the first row of a section. */
  sectionTitle?: string;
  isLast: boolean;
}

export function buildSectionRows<Value extends { id: string }>(
  title: string,
  values: Value[],
): SectionRow<Value>[] {
  return values.map((value, index) => ({
    id: value.id,
    value,
    sectionTitle: index === 0 ? title : undefined,
    isLast: index === values.length - 1,
  }));
}

export function SectionRowFrame({
  row: { sectionTitle, isLast },
  children,
}: {
  row: SectionRow<unknown>;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap={8} style={{ paddingTop: sectionTitle ? 4 : 0, paddingBottom: isLast ? 8 : 0 }}>
      {!!sectionTitle && <Section title={sectionTitle} />}
      <CardSegment isFirst={!!sectionTitle} isLast={isLast}>
        {children}
      </CardSegment>
    </Column>
  );
}
