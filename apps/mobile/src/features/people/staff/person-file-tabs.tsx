import { router } from 'expo-router';
import FileUser from 'lucide-react-native/icons/file-user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../../api';
import {
  IconText,
  IconTile,
  ListCard,
  ListRow,
  QueryView,
  Row,
  Text,
} from '../../../design-system';
import { ApplicationStatusChip } from '../../applications/application-status-chip';
import { DocumentListRow } from '../../documents/document-list-row';
import { useFileActions } from '../../files/use-file-actions';
import { formatWorkplace } from '../../offers/format-workplace';
import { SectorTile } from '../../offers/sectors/sector-tile';

export function PersonDocumentsTab({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation('people');
  const { openFile } = useFileActions();
  return (
    <QueryView query={useApiQuery('getPersonRecords', { params: { id: userId } })}>
      {({ cv, documents }) => (
        <ListCard>
          <ListRow
            leading={<IconTile icon={FileUser} tone={cv ? 'brand' : 'neutral'} />}
            title={t('cv')}
            subtitle={cv?.file.fileName ?? t('noCv')}
            onPress={cv ? () => openFile(cv.file) : undefined}
          />
          {documents.map((row) => {
            const versionId = row.latestVersion?.id;
            return (
              <DocumentListRow
                key={`${row.type} ${row.label}`}
                entry={row}
                onPress={versionId ? () => router.push(`/staff/documents/${versionId}`) : undefined}
              />
            );
          })}
        </ListCard>
      )}
    </QueryView>
  );
}

export function PersonApplicationsTab({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation('people');
  return (
    <QueryView query={useApiQuery('getPersonRecords', { params: { id: userId } })}>
      {({ applications }) =>
        applications.length === 0 ? (
          <IconText text={t('noRecords.applications')} />
        ) : (
          <ListCard>
            {applications.map(({ id, offer, status, isOwnBranch }) => (
              <ListRow
                key={id}
                leading={<SectorTile sector={offer.sector} />}
                title={offer.title}
                subtitle={
                  <Row isWrapping style={{ columnGap: 8 }}>
                    <ApplicationStatusChip status={status} />
                    <Text variant="label" color="textSecondary">
                      {formatWorkplace(offer)}
                    </Text>
                  </Row>
                }
                onPress={isOwnBranch ? () => router.push(`/staff/applications/${id}`) : undefined}
              />
            ))}
          </ListCard>
        )
      }
    </QueryView>
  );
}
