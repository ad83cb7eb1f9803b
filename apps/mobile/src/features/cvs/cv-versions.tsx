import { CONTENT_TYPES, PREVIOUS_CV_COUNT, type Cv } from '@relais/contracts';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import {
  Button,
  Column,
  HeroCard,
  IconTile,
  ListCard,
  ListRow,
  Row,
  Section,
  StatusChip,
  Text,
} from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { useFileActions } from '../files/use-file-actions';
import { CvThumbnail } from './cv-thumbnail';

const MIN_LARGE_THUMBNAIL_WINDOW_WIDTH = 360;

export function CurrentCvCard({ cv: { file, uploadedAt } }: { cv: Cv }): ReactElement {
  const { t } = useTranslation('cvs');
  const { formatDate, formatFileSize } = useFormats();
  const { openFile } = useFileActions();
  const { width, fontScale } = useWindowDimensions();
  return (
    <HeroCard>
      <Row gap={16} align="stretch">
        <CvThumbnail width={width / fontScale >= MIN_LARGE_THUMBNAIL_WINDOW_WIDTH ? 120 : 80} />
        <Column gap={12} justify="space-between" isFlexible>
          <Column gap={4}>
            <StatusChip tone="accent" icon={Check} label={t('current')} />
            <Text variant="bodyStrong" color="onBrand" numberOfLines={1} ellipsizeMode="middle">
              {file.fileName}
            </Text>
            <Text variant="label" color="onBrandSecondary">
              {t('uploadedOn', { date: formatDate(uploadedAt, 'date') })}
              {'\n'}
              {file.contentType === CONTENT_TYPES.pdf ? 'PDF' : 'DOCX'} ·{' '}
              {formatFileSize(file.sizeBytes)}
            </Text>
          </Column>
          <Button
            variant="onBrand"
            isCompact
            icon={Eye}
            label={t('open')}
            onPress={() => openFile(file, t('current'))}
          />
        </Column>
      </Row>
    </HeroCard>
  );
}

export function PreviousCvs({ cvs }: { cvs: Cv[] }): ReactElement {
  const { t } = useTranslation('cvs');
  const { formatDate, formatFileSize } = useFormats();
  const { openFile } = useFileActions();
  return (
    <Section
      title={t('previousVersions')}
      accessory={t('previousLimit', { limit: PREVIOUS_CV_COUNT })}
    >
      <ListCard>
        {cvs.map(({ id, file, uploadedAt }) => (
          <ListRow
            key={id}
            title={file.fileName}
            subtitle={`${formatDate(uploadedAt, 'date')} · ${formatFileSize(file.sizeBytes)}`}
            leading={<IconTile icon={FileText} tone="neutral" size="small" />}
            onPress={() => openFile(file)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
