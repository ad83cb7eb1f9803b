import type { Position } from '@relais/contracts';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Column, SwitchRow } from '../../design-system';
import { useServices } from '../../runtime/use-services';

interface ShareLocationRowProps {
  isOn: boolean;
  /** Null turns sharing off. */
  onChange: (position: Position | null) => void;
}

export function ShareLocationRow({ isOn, onChange }: ShareLocationRowProps): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'location' });
  const { location, links } = useServices();
  const positionRequest = useMutation({
    mutationFn: () => location.requestPosition(),
    onSuccess: (position) => onChange(position),
  });
  const isUnavailable = positionRequest.isError || positionRequest.data === null;

  return (
    <Column style={isUnavailable && { paddingBottom: 16 }}>
      <SwitchRow
        title={t('title')}
        subtitle={t('subtitle')}
        isOn={isOn || positionRequest.isPending}
        onChange={(isRequested) => (isRequested ? positionRequest.mutate() : onChange(null))}
      />
      {isUnavailable && (
        <Banner
          tone="info"
          title={t('deniedTitle')}
          message={t('deniedMessage')}
          onPress={() => void links.openSystemSettings()}
        />
      )}
    </Column>
  );
}
