import {
  getDocumentPath,
  isRequiredDocumentType,
  REQUIRED_DOCUMENT_TYPES,
  summarizeDocuments,
  type DocumentRow,
} from '@relais/contracts';
import { router } from 'expo-router';
import FileUser from 'lucide-react-native/icons/file-user';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useApiQuery } from '../../api';
import {
  Banner,
  Button,
  IconButton,
  IconText,
  ListCard,
  ListSkeleton,
  QueryView,
  Screen,
  Section,
  StepProgress,
} from '../../design-system';
import { useTabHeaderVariant } from '../../navigation/worker-tabs';
import { useQueuedItems } from '../../offline/use-upload-queue';
import { useCurrentTime } from '../../runtime/use-current-time';
import { sortByUrgency } from './display-state';
import { mergeQueuedDocuments, type DocumentEntry } from './document-entries';
import { DocumentListRow } from './document-list-row';

/** Below it, the title and the CV button's label do not fit on one line. */
const MIN_CV_LABEL_WINDOW_WIDTH = 350;

function EntryList({ entries }: { entries: DocumentEntry[] }): ReactElement {
  return (
    <ListCard>
      {entries.map((entry) => (
        <DocumentListRow
          key={getDocumentPath(entry)}
          entry={entry}
          onPress={() => router.push(getDocumentPath(entry))}
        />
      ))}
    </ListCard>
  );
}

/** The "add" button stands for the empty `other` row. */
function isListed({ type, latestVersion, queuedItem }: DocumentEntry): boolean {
  return type !== 'other' || latestVersion !== null || queuedItem !== undefined;
}

function DocumentSections({ rows }: { rows: DocumentRow[] }): ReactElement {
  const { t } = useTranslation('documents');
  const currentTime = useCurrentTime();
  const queuedItems = useQueuedItems('createDocument');
  const entries = sortByUrgency(
    mergeQueuedDocuments(rows, queuedItems).filter(isListed),
    currentTime,
  );
  const { providedCount, validCount, issues } = summarizeDocuments(rows, currentTime);
  const total = REQUIRED_DOCUMENT_TYPES.length;
  const progressText = t('provided', { count: providedCount, total });

  return (
    <>
      {validCount === total && issues.length === 0 && (
        <Banner tone="success" title={t('complete.title')} message={t('complete.message')} />
      )}
      <Section isCompact title={t('requiredSection')} accessory={progressText}>
        <StepProgress stepCount={total} completedCount={providedCount} label={progressText} />
      </Section>
      <EntryList entries={entries.filter(({ type }) => isRequiredDocumentType(type))} />
      <Section isCompact title={t('optionalSection')}>
        <EntryList entries={entries.filter(({ type }) => !isRequiredDocumentType(type))} />
      </Section>
      <Button
        variant="tonal"
        isCompact
        icon={Plus}
        label={t('addOther')}
        onPress={() => router.push('/documents/other')}
      />
      <IconText icon={Lock} text={t('privacy')} />
    </>
  );
}

export function DocumentListScreen(): ReactElement {
  const { t } = useTranslation('documents');
  const documentsQuery = useApiQuery('listDocuments');
  const headerVariant = useTabHeaderVariant('documents');
  const { width, fontScale } = useWindowDimensions();
  const hasCvLabel = headerVariant === 'root' && width / fontScale >= MIN_CV_LABEL_WINDOW_WIDTH;
  const cvAction = { icon: FileUser, label: t('cv'), onPress: () => router.push('/cv') };

  return (
    <Screen
      title={t('title')}
      headerVariant={headerVariant}
      actions={
        hasCvLabel ? (
          <Button variant="tonal" isCompact {...cvAction} />
        ) : (
          <IconButton {...cvAction} />
        )
      }
    >
      <QueryView query={documentsQuery} skeleton={<ListSkeleton rowCount={5} heroHeight={36} />}>
        {({ items }) => <DocumentSections rows={items} />}
      </QueryView>
    </Screen>
  );
}
