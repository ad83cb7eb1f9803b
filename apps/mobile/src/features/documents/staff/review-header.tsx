import { formatFullName, type StaffDocument } from '@relais/contracts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackButton, Column, HeaderBar, IconButton, Row, Text } from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { useDiscardConfirmation } from '../../../navigation/staff/use-discard-confirmation';
import { useStaffLayout } from '../../../navigation/staff/use-staff-layout';
import { ReviewStatusChip } from './review-status-chip';

interface ReviewHeaderProps {
  document: StaffDocument;
  hasBackButton: boolean;
  onSelect: (documentId: string) => void;
}

export function ReviewHeader({
  document,
  hasBackButton,
  onSelect,
}: ReviewHeaderProps): ReactElement {
  const { t } = useTranslation(['documentsStaff', 'documents']);
  const { formatDayAndTime } = useFormats();
  const { hasSidebar } = useStaffLayout();
  const { type, label, status, user, uploadedAt } = document;
  const { earlierCount, pendingCount, previousId, nextId } = document.queue;
  const { requestChange, discardSheet } = useDiscardConfirmation(onSelect, document.id);

  const heading = (
    <Column isFlexible>
      <Row isWrapping style={{ columnGap: 12 }}>
        <Text role="heading" variant={hasSidebar ? 'titleMedium' : 'titleSmall'}>
          {label ?? t(`documents:types.${type}`)}
        </Text>
        <ReviewStatusChip status={status} />
      </Row>
      <Text variant="label" color="textSecondary">
        {formatFullName(user)} · {t('received', { time: formatDayAndTime(uploadedAt) })}
      </Text>
    </Column>
  );
  return (
    <>
      <HeaderBar>
        {hasBackButton && <BackButton />}
        {hasSidebar ? heading : <Column isFlexible />}
        {status === 'pending' && (
          <Row gap={8}>
            <Text variant="label" color="textSecondary">
              {t('position', { position: earlierCount + 1, total: pendingCount })}
            </Text>
            <IconButton
              icon={ChevronUp}
              label={t('previous')}
              isDisabled={!previousId}
              onPress={() => previousId && requestChange(previousId)}
            />
            <IconButton
              icon={ChevronDown}
              label={t('next')}
              isDisabled={!nextId}
              onPress={() => nextId && requestChange(nextId)}
            />
          </Row>
        )}
      </HeaderBar>
      {!hasSidebar && <HeaderBar>{heading}</HeaderBar>}
      {discardSheet}
    </>
  );
}
