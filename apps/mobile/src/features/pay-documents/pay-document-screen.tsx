import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../api';
import { QueryGate, Skeleton, SkeletonBlock } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { FileViewer } from '../files/file-viewer-screen';

export function PayDocumentScreen(): ReactElement {
  const { t } = useTranslation('payDocuments');
  const { formatDate } = useFormats();
  const { id } = useLocalSearchParams<{ id: string }>();
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={480} />
    </Skeleton>
  );
  return (
    <QueryGate
      query={useApiQuery('getPayDocument', { params: { id } })}
      headerVariant="modal"
      skeleton={skeleton}
    >
      {({ kind, period, file }) => (
        <FileViewer
          file={file}
          title={`${t(`kinds.${kind}`)} · ${formatDate(period, 'monthYear')}`}
        />
      )}
    </QueryGate>
  );
}
