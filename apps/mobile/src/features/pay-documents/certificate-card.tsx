import { formatFullName, type PayDocument } from '@relais/contracts';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import FileBadge from 'lucide-react-native/icons/file-badge';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Column,
  DetailRow,
  IconButton,
  IconTile,
  ListRow,
  LogoTile,
  Row,
  SHADOWS,
  SkeletonBlock,
  Text,
  ThemeProvider,
} from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { useCurrentUser } from '../../runtime/use-services';
import { useAssignmentFormats } from '../assignments/use-assignment-formats';
import { useFileActions } from '../files/use-file-actions';

/** A drawn sheet of paper, light in both themes. */
function CertificateCover(): ReactElement {
  const { t } = useTranslation('payDocuments');
  const user = useCurrentUser();
  return (
    <Column aria-hidden fill="brandSubtle" align="center" style={styles.cover}>
      <ThemeProvider appearance="light">
        <Column fill="surface" gap={12} padding={20} style={styles.page}>
          <Row gap={8} justify="space-between">
            <LogoTile size={28} isRound />
            <Text
              variant="captionSmall"
              color="textSecondary"
              numberOfLines={1}
              allowFontScaling={false}
            >
              {user.branchName}
            </Text>
          </Row>
          <Text variant="labelStrong" allowFontScaling={false}>
            {t('certificateCover')}
          </Text>
          <Column fill="background" radius="statusChip" padding={8}>
            <Text variant="captionSmall" numberOfLines={1} allowFontScaling={false}>
              {formatFullName(user)}
            </Text>
          </Column>
          <Column gap={6}>
            <SkeletonBlock height={4} />
            <SkeletonBlock height={4} width="90%" />
            <SkeletonBlock height={4} width="55%" />
          </Column>
        </Column>
      </ThemeProvider>
    </Column>
  );
}

export function CertificateCard({
  certificate,
  hasCover,
}: {
  certificate: PayDocument;
  hasCover: boolean;
}): ReactElement {
  const { t } = useTranslation(['payDocuments', 'files']);
  const { formatDate } = useFormats();
  const { formatShortPeriod } = useAssignmentFormats();
  const { saveFile, shareFile } = useFileActions();
  const { id, assignment, file, publishedAt } = certificate;
  return (
    <Card gap={0} padding={0} style={styles.card}>
      {hasCover && <CertificateCover />}
      <Column gap={6} style={styles.content}>
        <ListRow
          leading={<IconTile icon={FileBadge} />}
          title={t('certificateTitle')}
          subtitle={assignment && `${assignment.jobTitle} · ${assignment.clientName}`}
        />
        {assignment && <DetailRow label={t('period')} value={formatShortPeriod(assignment)} />}
        <DetailRow
          label={t('certificatePublishedOn')}
          value={formatDate(publishedAt, 'dateLong')}
        />
        <Row gap={8} style={styles.actions}>
          <Button
            isCompact
            isFlexible
            icon={Eye}
            label={t('open')}
            onPress={() => router.push(`/pay-documents/${id}`)}
          />
          <IconButton icon={Download} label={t('files:download')} onPress={() => saveFile(file)} />
          <IconButton icon={Share} label={t('files:share')} onPress={() => shareFile(file)} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  cover: { paddingTop: 24, overflow: 'hidden' },
  page: { width: 240, boxShadow: SHADOWS.page },
  content: { paddingHorizontal: 16, paddingBottom: 16 },
  actions: { marginTop: 6 },
});
