import { capitalizeText, formatFullName } from '@relais/contracts';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiListQuery } from '../../../api';
import { Avatar, Button, EmptyState, IconButton, StatusChip } from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { QueueList } from '../../../navigation/staff/queue-list';
import { StaffSplitScreen, useDetailSelection } from '../../../navigation/staff/staff-split-screen';
import { useDiscardConfirmation } from '../../../navigation/staff/use-discard-confirmation';
import { PersonSheet } from '../../people/staff/person-sheet';
import { StaffThread } from './staff-thread-screen';

export function MessageInboxScreen(): ReactElement {
  const { t } = useTranslation('messages', { keyPrefix: 'staff' });
  const { formatTimestamp } = useFormats();
  const [isChoosingPerson, setIsChoosingPerson] = useState(false);
  const threadsQuery = useApiListQuery('listMessageThreads', { query: {} });
  const selection = useDetailSelection('/staff/messages');
  const { selectedId, selectItem } = selection;
  const { requestChange, discardSheet } = useDiscardConfirmation(selectItem, selectedId);
  const newMessageProps = {
    icon: SquarePen,
    label: t('newMessage'),
    onPress: () => setIsChoosingPerson(true),
  };

  return (
    <StaffSplitScreen
      section="messages"
      subtitle={t('subtitle')}
      actions={<IconButton {...newMessageProps} />}
      detail={selectedId && <StaffThread key={selectedId} userId={selectedId} isPane />}
    >
      <QueueList
        query={threadsQuery}
        selection={selection}
        describeItem={(thread) => ({
          leading: <Avatar person={thread} />,
          title: formatFullName(thread),
          subtitle: thread.preview.replaceAll('\n', ' '),
          meta: capitalizeText(formatTimestamp(thread.lastMessageAt)),
          status: thread.isUnanswered && <StatusChip tone="accent" label={t('unanswered')} />,
        })}
        emptyState={
          <EmptyState
            illustration="emptyMessages"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          >
            <Button {...newMessageProps} />
          </EmptyState>
        }
      />
      <PersonSheet
        isOpen={isChoosingPerson}
        onClose={() => setIsChoosingPerson(false)}
        onSelect={({ id }) => requestChange(id)}
      />
      {discardSheet}
    </StaffSplitScreen>
  );
}
