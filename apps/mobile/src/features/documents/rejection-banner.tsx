import type { DocumentVersion } from '@relais/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../design-system';

/** Renders nothing unless `version` was rejected. */
export function RejectionBanner({
  version,
}: {
  version: DocumentVersion | null;
}): ReactElement | null {
  const { t } = useTranslation('documents');
  if (!version?.rejectReasonCode) return null;
  const reason = t(`rejectReasons.${version.rejectReasonCode}`);
  return (
    <Banner
      tone="danger"
      title={t('detail.rejectReason', { reason })}
      message={version.rejectComment ?? undefined}
    />
  );
}
