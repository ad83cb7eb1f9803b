import { formatFullName } from '@relais/contracts';
import { useLocalSearchParams } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiListQuery, useApiMutation, useApiQuery } from '../../../api';
import { EmptyState, IconButton, useToasts } from '../../../design-system';
import { useQueuedItems, useUploadQueue } from '../../../offline/use-upload-queue';
import { PersonLinkButton } from '../../people/staff/person-link-button';
import { usePersonDescription } from '../../people/staff/use-person-description';
import { MessageComposer, type MessageDraft } from '../message-composer';
import { ThreadScreen } from '../thread-screen';

export function StaffThread({
  userId,
  isPane,
}: {
  userId: string;
  isPane?: boolean;
}): ReactElement {
  const { t } = useTranslation('messages', { keyPrefix: 'staff' });
  const { showError } = useToasts();
  const describePerson = usePersonDescription();
  const uploadQueue = useUploadQueue();
  const params = { id: userId };
  const { data: person } = useApiQuery('getPerson', { params });
  const markAnswered = useApiMutation('markThreadAnswered');
  const sendMessage = ({ text, uploads }: MessageDraft): Promise<string> =>
    uploadQueue.enqueueItem({
      routeName: 'sendStaffMessage',
      uploads,
      createBody: (id, [fileId]) => ({ id, userId, text, fileId }),
    });

  const actions = (
    <>
      {person?.hasUnansweredMessage && (
        <IconButton
          icon={CheckCheck}
          label={t('markAnswered')}
          onPress={() => markAnswered.mutate({ params }, { onError: showError })}
        />
      )}
      <PersonLinkButton userId={userId} />
    </>
  );
  return (
    <ThreadScreen
      headerVariant={isPane ? 'pane' : 'nested'}
      title={person && formatFullName(person)}
      subtitle={person && isPane ? describePerson(person) : undefined}
      actions={actions}
      query={useApiListQuery('listStaffMessages', { query: { userId } })}
      queueItems={useQueuedItems('sendStaffMessage').filter(({ body }) => body.userId === userId)}
      emptyState={
        <EmptyState
          illustration="emptyMessages"
          title={t('emptyThreadTitle')}
          message={t('emptyThreadMessage')}
        />
      }
      composer={<MessageComposer guardsDraft onSend={sendMessage} />}
    />
  );
}

export function StaffThreadScreen(): ReactElement {
  return <StaffThread userId={useLocalSearchParams<{ id: string }>().id} />;
}
