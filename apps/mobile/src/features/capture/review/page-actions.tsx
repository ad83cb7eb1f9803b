import Camera from 'lucide-react-native/icons/camera';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  ConfirmationSheet,
  Icon,
  Row,
  Text,
  type IconComponent,
} from '../../../design-system';
import type { CapturedPage } from '../captured-pages';
import type { PageCapture } from '../use-page-capture';

interface ActionTileProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

function ActionTile({ icon, label, onPress }: ActionTileProps): ReactElement {
  return (
    <Card gap={2} padding={8} onPress={onPress} style={{ flexGrow: 1, alignItems: 'center' }}>
      <Icon icon={icon} size={20} />
      <Text variant="labelStrong">{label}</Text>
    </Card>
  );
}

export function PageActions({
  capture,
  page,
}: {
  capture: PageCapture;
  page: CapturedPage;
}): ReactElement {
  const { t } = useTranslation('capture', { keyPrefix: 'review' });
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  return (
    <Row gap={8} isWrapping>
      {page.kind === 'image' && (
        <>
          <ActionTile
            icon={RotateCw}
            label={t('rotate')}
            onPress={() =>
              capture.updatePage({ ...page, rotationDegrees: (page.rotationDegrees + 90) % 360 })
            }
          />
          <ActionTile
            icon={Camera}
            label={t('retake')}
            onPress={() => capture.openCamera(capture.pageIndex)}
          />
        </>
      )}
      <ActionTile icon={Trash} label={t('delete')} onPress={() => setIsConfirmingDeletion(true)} />
      <ConfirmationSheet
        isOpen={isConfirmingDeletion}
        title={t('deleteTitle', { number: capture.pageIndex + 1 })}
        confirmLabel={t('deleteConfirm')}
        onConfirm={capture.removePage}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </Row>
  );
}
