import type { StoredFile } from '@relais/contracts';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Icon, Row, Text } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';

export function AttachmentSummary({
  file,
  isOnBrand,
}: {
  file: Omit<StoredFile, 'id'>;
  isOnBrand?: boolean;
}): ReactElement {
  const { t } = useTranslation('messages');
  const { formatFileSize } = useFormats();
  const isImage = file.contentType.startsWith('image/');
  return (
    <Row gap={12} style={{ flexShrink: 1 }}>
      <Column fill="accent" radius="input" padding={12}>
        <Icon icon={isImage ? FileImage : FileText} color="onAccent" size={24} />
      </Column>
      <Column style={{ flexShrink: 1 }}>
        <Text
          variant="bodyStrong"
          color={isOnBrand ? 'onBrand' : 'text'}
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {file.fileName}
        </Text>
        <Text variant="label" color={isOnBrand ? 'onBrandSecondary' : 'textSecondary'}>
          {isImage ? t('photo') : 'PDF'} · {formatFileSize(file.sizeBytes)}
        </Text>
      </Column>
    </Row>
  );
}
