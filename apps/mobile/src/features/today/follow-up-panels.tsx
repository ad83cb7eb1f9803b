import { formatFullName, type ExpiringDocument, type Today } from '@relais/contracts';
import { differenceInHours } from 'date-fns/differenceInHours';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../api';
import {
  Avatar,
  Button,
  Card,
  Column,
  Icon,
  ListRow,
  ProgressBar,
  Row,
  StatusChip,
  Text,
  TextLink,
  useToasts,
} from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { openStaffSection } from '../../navigation/staff/staff-sections';
import { useCurrentTime } from '../../runtime/use-current-time';
import { TodayPanel } from './today-panel';

export function ReadyCandidatesPanel({
  candidates,
}: {
  candidates: Today['readyCandidates'];
}): ReactElement {
  const { t } = useTranslation('today', { keyPrefix: 'ready' });
  return (
    <TodayPanel title={t('title')} emptyMessage={t('empty')}>
      {candidates.map((candidate) => (
        <Column key={candidate.id} style={{ paddingBottom: 12 }}>
          <ListRow
            leading={<Avatar person={candidate} />}
            title={formatFullName(candidate)}
            subtitle={t('subtitle')}
            onPress={() => router.push(`/staff/people/${candidate.id}`)}
          />
          <Button
            variant="accent"
            isCompact
            label={t('action')}
            onPress={() => router.push(`/staff/assignments/new?userId=${candidate.id}`)}
          />
        </Column>
      ))}
    </TodayPanel>
  );
}

function ExpiringDocumentRow({ document }: { document: ExpiringDocument }): ReactElement {
  const { t } = useTranslation(['today', 'documents']);
  const { formatDate } = useFormats();
  const { showError } = useToasts();
  const currentTime = useCurrentTime();
  const sendReminder = useApiMutation('sendDocumentReminder');
  const { id, user, type, label, expiresAt, remindedAt } = document;
  const isRecentlyReminded = remindedAt !== null && differenceInHours(currentTime, remindedAt) < 24;

  const dateTile = (
    <Column
      fill="warningSubtle"
      radius="input"
      align="center"
      justify="center"
      style={{ minWidth: 48, minHeight: 48 }}
    >
      <Text variant="bodyStrong" color="warning">
        {formatDate(expiresAt, 'day')}
      </Text>
      <Text variant="captionSmall" color="warning">
        {formatDate(expiresAt, 'month')}
      </Text>
    </Column>
  );
  const action = isRecentlyReminded ? (
    <StatusChip icon={Check} label={t('expiring.reminded')} />
  ) : (
    <TextLink
      label={t('expiring.remind')}
      onPress={() => sendReminder.mutate({ params: { id } }, { onError: showError })}
    />
  );
  return (
    <ListRow
      leading={dateTile}
      title={formatFullName(user)}
      subtitle={label ?? t(`documents:types.${type}`)}
      trailing={action}
    />
  );
}

export function ExpiringDocumentsPanel({
  documents,
}: {
  documents: ExpiringDocument[];
}): ReactElement {
  const { t } = useTranslation('today', { keyPrefix: 'expiring' });
  return (
    <TodayPanel title={t('title')} emptyMessage={t('empty')}>
      {documents.map((document) => (
        <ExpiringDocumentRow key={document.id} document={document} />
      ))}
    </TodayPanel>
  );
}

export function PayrollCard({
  payroll: { period, workerCount, paidWorkerCount },
}: Pick<Today, 'payroll'>): ReactElement | null {
  const { t } = useTranslation('today', { keyPrefix: 'payroll' });
  const { formatDate } = useFormats();
  if (workerCount === 0) return null;
  const title = t('title', { month: formatDate(period, 'monthLong') });
  return (
    <Card gap={8} onPress={() => openStaffSection('/staff/pay')}>
      <Row>
        <Text variant="titleSmall" isFlexible>
          {title}
        </Text>
        <Icon icon={ChevronRight} color="textSecondary" size={20} />
      </Row>
      <Row gap={8} align="baseline">
        <Text variant="titleLarge">{paidWorkerCount}</Text>
        <Text color="textSecondary" isFlexible>
          {t('progress', { count: paidWorkerCount, workerCount })}
        </Text>
      </Row>
      <ProgressBar fraction={paidWorkerCount / workerCount} label={title} />
    </Card>
  );
}
