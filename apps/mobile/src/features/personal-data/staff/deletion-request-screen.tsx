import { formatFullName, type DeletionRequest } from '@relais/contracts';
import { useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation, useApiQuery } from '../../../api';
import {
  Banner,
  Button,
  ConfirmationSheet,
  ErrorBanner,
  IconTile,
  ListCard,
  ListRow,
  QueryGate,
  Screen,
  ScreenScrollView,
  Section,
  StaleDataNotice,
} from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { useApiClient } from '../../../runtime/use-services';
import { useShareDownload } from '../../files/use-share-download';
import { usePersonName } from '../use-person-name';
import { UnsettledSection } from './unsettled-section';

function PurgeButton({ request }: { request: DeletionRequest }): ReactElement {
  const { t } = useTranslation('personalDataStaff');
  const purgeUser = useApiMutation('purgeUser');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon={Trash}
        label={t('purge')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t('purgeTitle', { name: formatFullName(request) })}
        message={t('purgeMessage')}
        confirmLabel={t('purgeConfirm')}
        onConfirm={() => purgeUser.mutateAsync({ params: { id: request.id } })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function RetainedRecordsButton({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation('personalDataStaff');
  const download = useShareDownload(useApiClient().exportRetainedRecords);
  return (
    <>
      <ErrorBanner error={download.error} />
      <Button
        icon={Download}
        label={t('export')}
        isLoading={download.isPending}
        onPress={() => download.mutate({ params: { id: userId } })}
      />
    </>
  );
}

function RequestBanner({
  request: { purgedAt, dueDate },
}: {
  request: DeletionRequest;
}): ReactElement {
  const { t } = useTranslation('personalDataStaff');
  const { formatDate } = useFormats();
  return purgedAt ? (
    <Banner tone="success" title={t('purgedOn', { date: formatDate(purgedAt, 'dateLong') })} />
  ) : (
    <Banner
      tone="warning"
      title={t('dueOn', { date: formatDate(dueDate, 'dateLong') })}
      message={t('automaticPurge')}
    />
  );
}

export function DeletionRequestDetail({
  userId,
  headerVariant,
}: {
  userId: string;
  headerVariant?: 'pane';
}): ReactElement {
  const { t } = useTranslation('personalDataStaff');
  const { formatDate } = useFormats();
  const getPersonName = usePersonName();
  const requestQuery = useApiQuery('getDeletionRequest', { params: { id: userId } });

  return (
    <QueryGate query={requestQuery} headerVariant={headerVariant}>
      {(request) => {
        const { purgedAt, hasPayrollRecords } = request;
        const footer = purgedAt ? (
          hasPayrollRecords && <RetainedRecordsButton userId={userId} />
        ) : (
          <PurgeButton request={request} />
        );
        return (
          <Screen
            headerVariant={headerVariant}
            title={getPersonName(request)}
            subtitle={t('requestedOn', { date: formatDate(request.requestedAt, 'dateLong') })}
            footer={footer}
          >
            <StaleDataNotice query={requestQuery} />
            <ScreenScrollView onRefresh={requestQuery.refetch}>
              <RequestBanner request={request} />
              {hasPayrollRecords && <UnsettledSection request={request} />}
              <Section isCompact title={t('scope')}>
                <ListCard>
                  <ListRow
                    leading={<IconTile icon={Trash} tone="danger" size="small" />}
                    title={t('erased')}
                    subtitle={t('erasedItems')}
                  />
                  {hasPayrollRecords && (
                    <ListRow
                      leading={<IconTile icon={Archive} size="small" />}
                      title={t('retained')}
                      subtitle={t('retainedItems')}
                    />
                  )}
                </ListCard>
              </Section>
            </ScreenScrollView>
          </Screen>
        );
      }}
    </QueryGate>
  );
}

export function DeletionRequestScreen(): ReactElement {
  return <DeletionRequestDetail userId={useLocalSearchParams<{ id: string }>().id} />;
}
