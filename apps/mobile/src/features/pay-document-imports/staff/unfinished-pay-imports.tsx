import { router } from 'expo-router';
import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../../api';
import { IconTile, ListCard, ListRow, Section } from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { usePayImportTexts } from './use-pay-import-texts';

export function UnfinishedPayImports(): ReactElement | null {
  const { t } = useTranslation('payImportsStaff');
  const { formatDate } = useFormats();
  const { formatTitle } = usePayImportTexts();
  const payImports = useApiQuery('listPayImports').data?.items ?? [];
  if (payImports.length === 0) return null;

  return (
    <Section title={t('unfinished')}>
      <ListCard>
        {payImports.map((payImport) => (
          <ListRow
            key={payImport.id}
            leading={
              <IconTile
                icon={FileClock}
                tone={payImport.status === 'failed' ? 'danger' : 'warning'}
              />
            }
            title={formatTitle(payImport)}
            subtitle={`${t(`statuses.${payImport.status}`)} · ${t('keptUntil', { date: formatDate(payImport.expiresAt, 'dayMonthLong') })}`}
            onPress={() => router.push(`/staff/pay/imports/${payImport.id}`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
