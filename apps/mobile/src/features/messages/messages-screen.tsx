import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiListQuery } from '../../api';
import { EmptyState } from '../../design-system';
import { useQueuedItems, useUploadQueue } from '../../offline/use-upload-queue';
import { BranchThreadHeader } from './branch-thread-header';
import { MessageComposer, type MessageDraft } from './message-composer';
import { ThreadScreen } from './thread-screen';

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation('messages');
  const { subject } = useLocalSearchParams<{ subject?: string }>();
  const uploadQueue = useUploadQueue();

  async function sendMessage({ text, uploads }: MessageDraft): Promise<void> {
    await uploadQueue.enqueueItem({
      routeName: 'sendMessage',
      uploads,
      createBody: (id, [fileId]) => ({ id, text, fileId }),
    });
    if (subject) router.setParams({ subject: '' });
  }

  return (
    <ThreadScreen
      header={<BranchThreadHeader />}
      query={useApiListQuery('listMessages', { query: {} })}
      queueItems={useQueuedItems('sendMessage')}
      emptyState={
        <EmptyState
          illustration="emptyMessages"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        />
      }
      composer={
        <MessageComposer
          prefix={subject && `${t('subject', { subject })}\n`}
          onSend={sendMessage}
        />
      }
    />
  );
}
