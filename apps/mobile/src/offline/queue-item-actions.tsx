import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, ConfirmationSheet, ProgressBar, Row, Text } from '../design-system';
import { useErrorTexts } from '../i18n/use-error-texts';
import type { QueueItem } from './queue-item';
import { useIsOnline } from './use-is-online';
import { useUploadQueue } from './use-upload-queue';

/** An unsent item's progress, or why it waits, with retry and discard. */
export function QueueItemActions({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation('offline');
  const { translateErrorCode } = useErrorTexts();
  const uploadQueue = useUploadQueue();
  const isOnline = useIsOnline();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  if (item.status === 'sending')
    return <ProgressBar fraction={item.progress} label={t('sending')} />;
  return (
    <Column gap={12}>
      <Text variant="label" color={item.failure ? 'danger' : 'textSecondary'}>
        {item.failure
          ? translateErrorCode(item.failure.code, item.failure.values)
          : t('waitingExplanation')}
      </Text>
      <Row gap={8}>
        <Button
          variant="outline"
          isCompact
          isFlexible
          label={t('discard')}
          onPress={() => setIsConfirmingDiscard(true)}
        />
        {isOnline && (
          <Button
            variant="tonal"
            isCompact
            isFlexible
            label={t('retry')}
            onPress={() => void uploadQueue.retryItem(item.id)}
          />
        )}
      </Row>
      <ConfirmationSheet
        isOpen={isConfirmingDiscard}
        title={t('discardTitle')}
        message={t('discardMessage')}
        confirmLabel={t('discardConfirm')}
        onConfirm={() => uploadQueue.removeItem(item.id)}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Column>
  );
}
