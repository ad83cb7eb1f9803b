import { brand } from '@relais/contracts';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  EmptyState,
  ListCard,
  ListRow,
  Screen,
  ScreenScrollView,
  Text,
} from '../../../design-system';
import { useServices } from '../../../runtime/use-services';

const STEP_KEYS = ['denied.openSettingsStep', 'denied.allowCameraStep'] as const;

interface CameraUnavailableScreenProps {
  cause: 'denied' | 'failed';
  title: string;
  onImport: () => void;
  onBack: () => void;
}

export function CameraUnavailableScreen({
  cause,
  title,
  onImport,
  onBack,
}: CameraUnavailableScreenProps): ReactElement {
  const { t } = useTranslation('capture');
  const { links } = useServices();
  const footer = (
    <>
      <Button icon={Upload} label={t('importFile')} onPress={onImport} />
      {cause === 'denied' && (
        <Button
          variant="text"
          label={t('denied.openSettings')}
          onPress={() => void links.openSystemSettings()}
        />
      )}
    </>
  );
  return (
    <Screen headerVariant="modal" title={title} footer={footer} onBack={onBack}>
      <ScreenScrollView>
        <EmptyState
          illustration="cameraDenied"
          title={t(`${cause}.title`)}
          message={t(`${cause}.message`)}
        >
          {cause === 'denied' && (
            <ListCard>
              {STEP_KEYS.map((stepKey, index) => (
                <ListRow
                  key={stepKey}
                  title={t(stepKey, { brandName: brand.name })}
                  leading={
                    <Column
                      fill="brandSubtle"
                      radius="full"
                      padding={4}
                      align="center"
                      style={{ minWidth: 28 }}
                    >
                      <Text variant="labelStrong" color="brandText">
                        {index + 1}
                      </Text>
                    </Column>
                  }
                />
              ))}
            </ListCard>
          )}
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
