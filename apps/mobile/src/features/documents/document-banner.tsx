import { getDocumentPath, summarizeDocuments, type DocumentRow } from '@relais/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { openPath } from '../../navigation/worker-tabs';
import { useCurrentTime } from '../../runtime/use-current-time';

/** Reports the most urgent issue among the required documents. Renders nothing without one. */
export function DocumentBanner({ rows }: { rows: DocumentRow[] }): ReactElement | null {
  const { t } = useTranslation('documents');
  const { formatDate } = useFormats();
  const { issues } = summarizeDocuments(rows, useCurrentTime());
  if (!issues[0]) return null;

  const { row, issue } = issues[0];
  const expiresAt = row.latestVersion?.expiresAt;
  const values = {
    name: t(`types.${row.type}`),
    date: expiresAt ? formatDate(expiresAt, 'dayMonthLong') : '',
    count: issues.filter((entry) => entry.issue === issue).length,
  };
  return (
    <Banner
      tone={issue === 'rejected' ? 'danger' : 'warning'}
      title={t(`banner.${issue}.title`, values)}
      message={t(`banner.${issue}.message`, values)}
      onPress={() => openPath(issues.length > 1 ? '/documents' : getDocumentPath(row))}
    />
  );
}
