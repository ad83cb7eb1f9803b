import { router } from 'expo-router';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../api';
import { IconTile, ListCard, ListRow } from '../../design-system';

export function CvBuilderLink(): ReactElement {
  const { t } = useTranslation('cvBuilder');
  const draft = useApiQuery('getCvDraft').data;
  return (
    <ListCard>
      <ListRow
        title={t(draft?.isSaved ? 'edit' : 'create')}
        subtitle={t('linkSubtitle')}
        leading={<IconTile icon={FilePenLine} tone="accent" size="small" />}
        onPress={() => router.push('/cv-builder')}
      />
    </ListCard>
  );
}
