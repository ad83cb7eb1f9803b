import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Divider, RADII, Section, useTheme } from '../../design-system';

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
  const { colors } = useTheme();
  return (
    <Column gap={8} style={!!sectionTitle && styles.section}>
      {!!sectionTitle && <Section title={sectionTitle} />}
      <Column
        fill="surface"
        style={[
          styles.row,
          { borderColor: colors.border },
          !!sectionTitle && styles.firstRow,
          isLast && styles.lastRow,
        ]}
      >
        {children}
        {!isLast && <Divider />}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: 4 },
  row: { paddingHorizontal: 16, borderLeftWidth: 1, borderRightWidth: 1 },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: {
    marginBottom: 12,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
