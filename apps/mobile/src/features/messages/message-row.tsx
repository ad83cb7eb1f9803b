import { capitalizeText } from '@relais/contracts';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Divider, Icon, Row, Text } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { hasSendFailed } from '../../offline/queue-item';
import { QueueItemActions } from '../../offline/queue-item-actions';
import { QueueStatusChip } from '../../offline/queue-status-chip';
import { useFileActions } from '../files/use-file-actions';
import { AttachmentSummary } from './attachment-summary';
import type { ThreadRow } from './build-thread-rows';

function DaySeparator({ instant }: { instant: string }): ReactElement {
  const { formatRelativeDay } = useFormats();
  const rule = (
    <Column isFlexible>
      <Divider />
    </Column>
  );
  return (
    <Row gap={12} style={styles.daySeparator}>
      {rule}
      <Text variant="caption" color="textSecondary">
        {capitalizeText(formatRelativeDay(instant, 'weekdayDateLong'))}
      </Text>
      {rule}
    </Row>
  );
}

function MessageCaption({ row }: { row: ThreadRow }): ReactElement {
  const { t } = useTranslation('messages');
  const { formatDate } = useFormats();
  const { isFromStaff, isOutgoing, senderFirstName, sentAt, readAt, queueItem } = row;
  if (queueItem) return <QueueStatusChip item={queueItem} />;

  const parts = [
    isFromStaff && senderFirstName,
    formatDate(sentAt, 'time'),
    isOutgoing && t(readAt ? 'read' : 'sent'),
  ];
  return (
    <Row gap={4} style={styles.caption}>
      <Text variant="captionSmall" color="textSecondary">
        {parts.filter(Boolean).join(' · ')}
      </Text>
      {isOutgoing && (
        <Icon
          icon={readAt ? CheckCheck : Check}
          color={readAt ? 'success' : 'textSecondary'}
          size={16}
        />
      )}
    </Row>
  );
}

export function MessageRow({ row }: { row: ThreadRow }): ReactElement {
  const { openFile } = useFileActions();
  const { text, file, isOutgoing, queueItem } = row;
  const foreground = isOutgoing ? 'onBrand' : 'text';
  const bubbleProps = { fill: isOutgoing ? 'brand' : 'surface', padding: 12 } as const;
  const bubbleStyle = [styles.bubble, isOutgoing ? styles.outgoing : styles.incoming];

  return (
    <Column gap={4} style={{ paddingBottom: row.endsGroup ? 10 : 4 }}>
      {row.startsDay && <DaySeparator instant={row.sentAt} />}
      <Column gap={4} align={isOutgoing ? 'flex-end' : 'flex-start'}>
        {text !== null && (
          <Card {...bubbleProps} style={[bubbleStyle, styles.textBubble]}>
            <Text selectable color={foreground}>
              {text}
            </Text>
          </Card>
        )}
        {file && (
          <Card
            {...bubbleProps}
            style={bubbleStyle}
            onPress={queueItem ? undefined : () => openFile(file)}
          >
            <Row gap={8}>
              <AttachmentSummary file={file} isOnBrand={isOutgoing} />
              {!queueItem && <Icon icon={Download} color={foreground} size={20} />}
            </Row>
          </Card>
        )}
        {row.endsGroup && <MessageCaption row={row} />}
      </Column>
      {queueItem && hasSendFailed(queueItem) && (
        <Card>
          <QueueItemActions key={queueItem.id} item={queueItem} />
        </Card>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  daySeparator: { paddingTop: 4, paddingBottom: 8 },
  bubble: { maxWidth: '83%' },
  textBubble: { paddingHorizontal: 14 },
  outgoing: { borderBottomRightRadius: 6 },
  incoming: { borderBottomLeftRadius: 6 },
  caption: { paddingHorizontal: 4 },
});
