import { MAX_SEARCH_ALERT_COUNT, type SearchAlert } from '@relais/contracts';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useApiMutation, useApiQuery } from '../../api';
import {
  Button,
  Card,
  Column,
  ConfirmationSheet,
  Divider,
  EmptyState,
  Icon,
  IconButton,
  IconText,
  QueryList,
  Row,
  Text,
} from '../../design-system';
import { openPath } from '../../navigation/worker-tabs';
import { AlertSummary, useAlertName } from './alert-summary';
import { getAlertSearch } from './get-alert-search';

function SearchAlertCard({
  alert,
  onDelete,
}: {
  alert: SearchAlert;
  onDelete: (alertId: string) => void;
}): ReactElement {
  const { t } = useTranslation('searchAlerts');
  const search = getAlertSearch(alert);
  const name = useAlertName(search.keyword);
  return (
    <View>
      <Card onPress={() => router.push(`/search-alerts/${alert.id}`)}>
        <Column gap={12} style={styles.summary}>
          <AlertSummary {...search} />
        </Column>
        <Divider />
        <Row>
          <Text variant="bodyStrong" color="brandText" isFlexible>
            {t('seeOffers')}
          </Text>
          <Icon icon={ArrowRight} color="brandText" />
        </Row>
      </Card>
      <View style={styles.deleteButton}>
        <IconButton
          variant="plain"
          icon={Trash}
          label={t('deleteLabel', { name })}
          onPress={() => onDelete(alert.id)}
        />
      </View>
    </View>
  );
}

export function SearchAlertList(): ReactElement {
  const { t } = useTranslation('searchAlerts');
  const alertsQuery = useApiQuery('listSearchAlerts');
  const deletion = useApiMutation('deleteSearchAlert');
  const [alertIdToDelete, setAlertIdToDelete] = useState<string>();
  return (
    <>
      <QueryList
        query={alertsQuery}
        renderItem={({ item }) => <SearchAlertCard alert={item} onDelete={setAlertIdToDelete} />}
        footer={
          <>
            <Button
              variant="tonal"
              icon={Search}
              label={t('search')}
              onPress={() => openPath('/offers')}
            />
            <IconText
              text={t('usage', {
                alertCount: alertsQuery.data?.items.length,
                limit: MAX_SEARCH_ALERT_COUNT,
              })}
            />
          </>
        }
        emptyState={
          <EmptyState
            illustration="emptyOffers"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          >
            <Button label={t('search')} onPress={() => openPath('/offers')} />
          </EmptyState>
        }
      />
      {alertIdToDelete !== undefined && (
        <ConfirmationSheet
          isOpen
          title={t('deleteTitle')}
          message={t('deleteMessage')}
          confirmLabel={t('deleteConfirm')}
          onConfirm={() => deletion.mutateAsync({ params: { id: alertIdToDelete } })}
          onClose={() => setAlertIdToDelete(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingRight: 36 },
  deleteButton: { position: 'absolute', top: 17, right: 6 },
});
