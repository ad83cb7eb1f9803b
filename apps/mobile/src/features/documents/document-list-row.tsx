import { getEffectiveDocumentVersion } from '@relais/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, Row, StatusChip, Text } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { QueueStatusChip } from '../../offline/queue-status-chip';
import { useCurrentTime } from '../../runtime/use-current-time';
import { getDisplayState, STATE_STYLES } from './display-state';
import type { DocumentEntry } from './document-entries';
import { DOCUMENT_TYPE_OPTIONS } from './document-type-options';

const EXPIRY_DATE_STYLES = { valid: 'monthYear', expiring: 'dayMonth', expired: 'date' } as const;

export function DocumentListRow({
  entry,
  onPress,
}: {
  entry: DocumentEntry;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation('documents');
  const { formatDate } = useFormats();
  const currentTime = useCurrentTime();
  const { type, label, latestVersion, queuedItem } = entry;
  const state = getDisplayState(entry, currentTime);
  const hasEffectiveVersion = getEffectiveDocumentVersion(entry, currentTime) !== null;

  function describeState(): string {
    if (latestVersion?.rejectReasonCode)
      return t(`rejectReasons.${latestVersion.rejectReasonCode}`);
    const isApproved = state === 'valid' || state === 'expiring' || state === 'expired';
    if (!isApproved || !latestVersion?.expiresAt) return '';
    return t(`expiry.${state}`, {
      date: formatDate(latestVersion.expiresAt, EXPIRY_DATE_STYLES[state]),
    });
  }

  const serverStatus = (
    <Row isWrapping style={{ columnGap: 8, rowGap: 2 }}>
      <StatusChip {...STATE_STYLES[state]} label={t(`states.${state}`)} />
      <Text variant="label" color="textSecondary">
        {describeState()}
      </Text>
      {state === 'rejected' && hasEffectiveVersion && (
        <Text variant="label" color="success">
          {t('stillEffective')}
        </Text>
      )}
    </Row>
  );
  return (
    <ListRow
      leading={
        <IconTile
          icon={DOCUMENT_TYPE_OPTIONS[type].icon}
          tone={queuedItem ? 'neutral' : STATE_STYLES[state].tone}
        />
      }
      title={label ?? t(`types.${type}`)}
      subtitle={queuedItem ? <QueueStatusChip item={queuedItem} /> : serverStatus}
      onPress={onPress}
    />
  );
}
