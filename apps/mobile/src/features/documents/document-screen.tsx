import { createMissingDocumentRow, DOCUMENT_TYPES } from '@relais/contracts';
import { useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../api';
import { Button, ListSkeleton, QueryView, Screen, ScreenScrollView } from '../../design-system';
import { NotFoundScreen } from '../../navigation/not-found-screen';
import { useQueuedItems } from '../../offline/use-upload-queue';
import { useCurrentTime } from '../../runtime/use-current-time';
import { ImportSourceSheet } from '../capture/import-source-sheet';
import { usePageCapture } from '../capture/use-page-capture';
import { getDisplayState } from './display-state';
import { DocumentCapture } from './document-capture';
import { DocumentDetails } from './document-details';
import { isSameDocument, mergeQueuedDocuments, type DocumentEntry } from './document-entries';

export function DocumentScreen(): ReactElement {
  const { t } = useTranslation(['documents', 'capture']);
  const { type: typeName, label } = useLocalSearchParams<{ type: string; label?: string }>();
  const documentsQuery = useApiQuery('listDocuments');
  const queuedItems = useQueuedItems('createDocument');
  const currentTime = useCurrentTime();
  const capture = usePageCapture('document');
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const type = DOCUMENT_TYPES.find((documentType) => documentType === typeName);

  if (!type) return <NotFoundScreen />;
  if (capture.step !== 'closed')
    return <DocumentCapture capture={capture} type={type} label={label} />;

  const entries = mergeQueuedDocuments(documentsQuery.data?.items ?? [], queuedItems);
  const entry: DocumentEntry =
    entries.find((row) => isSameDocument(row, { type, label })) ??
    createMissingDocumentRow(type, label);
  const isProvided = entry.queuedItem
    ? entry.queuedItem.status !== 'failed'
    : ['pending', 'valid'].includes(getDisplayState(entry, currentTime));
  const footer = (
    <>
      <Button
        variant={isProvided ? 'outline' : 'primary'}
        icon={Camera}
        label={t(isProvided ? 'detail.replace' : 'detail.takePhoto')}
        onPress={() => capture.openCamera(0)}
      />
      <Button
        variant="text"
        icon={Upload}
        label={t('capture:importFile')}
        onPress={() => setIsChoosingSource(true)}
      />
    </>
  );
  return (
    <Screen title={t('title')} footer={footer}>
      {entry.queuedItem && !documentsQuery.data ? (
        <ScreenScrollView>
          <DocumentDetails entry={entry} />
        </ScreenScrollView>
      ) : (
        <QueryView query={documentsQuery} skeleton={<ListSkeleton rowCount={2} heroHeight={140} />}>
          {() => <DocumentDetails entry={entry} />}
        </QueryView>
      )}
      <ImportSourceSheet
        isOpen={isChoosingSource}
        onSelect={capture.importPages}
        onClose={() => setIsChoosingSource(false)}
      />
    </Screen>
  );
}
