import { CONTENT_TYPES, formatFullName, type PayImport } from '@relais/contracts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../../api';
import {
  Banner,
  Button,
  EmptyState,
  QueryGate,
  Row,
  Screen,
  ScreenScrollView,
} from '../../../design-system';
import { navigateBack } from '../../../navigation/navigate-back';
import { FilePreview } from '../../files/file-preview';
import { ItemActions } from './item-actions';
import { usePayImportTexts } from './use-pay-import-texts';

function ItemViewer({ payImport, itemId }: { payImport: PayImport; itemId: string }): ReactElement {
  const { t } = useTranslation('payImportsStaff');
  const { formatSource, formatCause, formatPayrollNumber } = usePayImportTexts();
  const item = payImport.items.find(({ id }) => id === itemId);
  if (!item?.fileId) {
    return (
      <Screen headerVariant="modal" title={t('title')}>
        <ScreenScrollView>
          <EmptyState
            illustration="emptyPayslips"
            title={t('settledTitle')}
            message={t('settledMessage')}
          >
            <Button label={t('backToImport')} onPress={navigateBack} />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    );
  }

  const cause = formatCause(item);
  const footer = (
    <>
      {!!cause && (
        <Banner tone={item.status === 'duplicate' ? 'danger' : 'warning'} message={cause} />
      )}
      <Row isWrapping gap={8} justify="center">
        <ItemActions payImport={payImport} item={item} isViewed />
      </Row>
    </>
  );
  return (
    <Screen
      isWide
      headerVariant="modal"
      title={formatSource(item)}
      subtitle={
        item.user ? `${formatFullName(item.user)} · ${formatPayrollNumber(item.user)}` : undefined
      }
      footer={footer}
    >
      <FilePreview
        file={{ id: item.fileId, fileName: item.sourceFileName, contentType: CONTENT_TYPES.pdf }}
      />
    </Screen>
  );
}

export function PayImportItemScreen(): ReactElement {
  const { t } = useTranslation('payImportsStaff');
  const { id, itemId } = useLocalSearchParams<{ id: string; itemId: string }>();
  const query = useApiQuery('getPayImport', { params: { id } });
  return (
    <QueryGate query={query} headerVariant="modal" title={t('title')}>
      {(payImport) => <ItemViewer payImport={payImport} itemId={itemId} />}
    </QueryGate>
  );
}
