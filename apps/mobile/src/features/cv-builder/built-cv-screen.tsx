import type { Cv } from '@relais/contracts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Column,
  Row,
  Screen,
  SCREEN_MARGIN,
  useAnnouncement,
} from '../../design-system';
import { navigateBack } from '../../navigation/navigate-back';
import { FilePreview } from '../files/file-preview';

/** With the route parameter `offerId`, going back leads through the CV screen to that offer. */
export function BuiltCvScreen({ cv, onEdit }: { cv: Cv; onEdit: () => void }): ReactElement {
  const { t } = useTranslation('cvBuilder', { keyPrefix: 'result' });
  const { offerId } = useLocalSearchParams<{ offerId?: string }>();
  useAnnouncement(t('title'));
  const footer = (
    <Row gap={8} isWrapping>
      <Button variant="outline" label={t('edit')} onPress={onEdit} />
      <Button isFlexible label={t(offerId ? 'backToOffer' : 'done')} onPress={navigateBack} />
    </Row>
  );
  return (
    <Screen headerVariant="modal" title={t('title')} footer={footer}>
      <Column style={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 }}>
        <Banner tone="success" message={t('message')} />
      </Column>
      <FilePreview file={cv.file} />
    </Screen>
  );
}
