import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row, Text, Touchable } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';

interface DayRowProps {
  date: string;
  title: string;
  subtitle: string;
  /** A wide chip, under the subtitle. */
  status?: ReactNode;
  /** At the end of the row, inside its pressable area. */
  trailing?: ReactNode;
  /** A control beside the pressable area. */
  action?: ReactNode;
  onPress?: () => void;
}

function DateTile({ date }: { date: string }): ReactElement {
  const { today, formatDate } = useFormats();
  const isToday = date === today;
  return (
    <Column
      fill={isToday ? 'accent' : 'background'}
      radius="iconTileSmall"
      align="center"
      padding={4}
      style={{ minWidth: 44 }}
    >
      <Text variant="captionSmall" color={isToday ? 'onAccent' : 'textSecondary'}>
        {formatDate(date, 'weekday')}
      </Text>
      <Text variant="bodyStrong" color={isToday ? 'onAccent' : 'text'}>
        {formatDate(date, 'day')}
      </Text>
    </Column>
  );
}

export function DayRow({
  date,
  title,
  subtitle,
  status,
  trailing,
  action,
  onPress,
}: DayRowProps): ReactElement {
  const content = (
    <>
      <DateTile date={date} />
      <Row gap={4} justify="space-between" isFlexible isWrapping>
        <Column style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="label" color="textSecondary">
            {subtitle}
          </Text>
          {status}
        </Column>
        {trailing}
      </Row>
    </>
  );
  return (
    <Row gap={8} justify="flex-end" isWrapping style={{ paddingVertical: 8 }}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <Row accessible style={styles.content}>
          {content}
        </Row>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 170,
    minHeight: 48,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 108 },
});
