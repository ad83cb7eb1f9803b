import type { DocumentVersion, StoredFile } from '@relais/contracts';
import Eye from 'lucide-react-native/icons/eye';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import {
  Column,
  DetailRow,
  IconTile,
  ListCard,
  ListRow,
  RADII,
  Section,
  useTheme,
} from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { useFileActions } from '../files/use-file-actions';
import { useLocalFile } from '../files/use-local-file';

function ImageThumbnail({ file }: { file: StoredFile }): ReactElement {
  const { colors } = useTheme();
  const localFile = useLocalFile(file).data;
  if (!localFile) return <IconTile icon={FileImage} tone="neutral" />;
  return (
    <Image
      source={{ uri: localFile.uri }}
      resizeMethod="resize"
      style={{
        width: 48,
        height: 48,
        borderRadius: RADII.statusChip,
        borderWidth: 1,
        borderColor: colors.border,
      }}
    />
  );
}

export function DocumentVersionSection({
  title,
  version,
}: {
  title: string;
  version: DocumentVersion;
}): ReactElement {
  const { t } = useTranslation(['documents', 'capture']);
  const { formatDate, formatFileSize } = useFormats();
  const { openFile } = useFileActions();
  return (
    <Section isCompact title={title}>
      <ListCard>
        {version.files.map((file, index) => {
          const isImage = file.contentType.startsWith('image/');
          const fileTitle = isImage
            ? t('capture:pageNumber', { number: index + 1 })
            : file.fileName;
          return (
            <ListRow
              key={file.id}
              leading={
                isImage ? (
                  <ImageThumbnail file={file} />
                ) : (
                  <IconTile icon={FileText} tone="neutral" />
                )
              }
              title={fileTitle}
              subtitle={formatFileSize(file.sizeBytes)}
              actionIcon={Eye}
              onPress={() => openFile(file, fileTitle)}
            />
          );
        })}
        <Column gap={8} style={{ paddingVertical: 14 }}>
          <DetailRow
            label={t('detail.uploadedAt')}
            value={formatDate(version.uploadedAt, 'date')}
          />
          {!!version.expiresAt && (
            <DetailRow
              label={t('detail.expiresAt')}
              value={formatDate(version.expiresAt, 'date')}
            />
          )}
        </Column>
      </ListCard>
    </Section>
  );
}
