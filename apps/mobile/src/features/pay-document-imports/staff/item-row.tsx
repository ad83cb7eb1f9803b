import { formatFullName, type PayImport, type PayImportItem } from '@relais/contracts';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Column,
  Icon,
  IconButton,
  IconTile,
  Row,
  StatusChip,
  Text,
} from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { useStaffLayout } from '../../../navigation/staff/use-staff-layout';
import { ItemActions } from './item-actions';
import { isUnresolvedItem, ITEM_STATUS_TONES } from './item-status';
import { usePayImportTexts } from './use-pay-import-texts';

interface ItemRowProps {
  payImport: PayImport;
  item: PayImportItem;
}

function ItemSource({ item }: { item: PayImportItem }): ReactElement {
  const { t } = useTranslation('payImportsStaff');
  const { formatMoney } = useFormats();
  const { formatSource, formatCause } = usePayImportTexts();
  const tone = isUnresolvedItem(item) ? ITEM_STATUS_TONES[item.status] : 'neutral';
  const detail =
    formatCause(item) ??
    (item.netPayCents !== null && t('netPay', { amount: formatMoney(item.netPayCents) }));
  return (
    <Row gap={12} isFlexible>
      <IconTile icon={FileText} size="small" tone={tone} />
      <Column isFlexible>
        <Text variant="bodyStrong">{formatSource(item)}</Text>
        {!!detail && (
          <Text variant="label" color={tone}>
            {detail}
          </Text>
        )}
      </Column>
    </Row>
  );
}

function ItemRecipient({ payImport, item }: ItemRowProps): ReactElement {
  const { t } = useTranslation('payImportsStaff');
  const { formatPayrollNumber } = usePayImportTexts();
  const { hasDetailPane } = useStaffLayout();
  const { user, status, matchSource } = item;
  return (
    <Row isWrapping gap={6}>
      {user && (
        <Row gap={12} style={{ flexGrow: 1, flexBasis: 155 }}>
          <Avatar person={user} size={40} />
          <Column isFlexible style={hasDetailPane && status === 'matched' && styles.columns}>
            <Text variant="bodyStrong">{formatFullName(user)}</Text>
            <Text variant="label" color="textSecondary" style={{ flexShrink: 0 }}>
              {formatPayrollNumber(user)}
            </Text>
          </Column>
        </Row>
      )}
      {status === 'matched' && matchSource ? (
        <StatusChip
          icon={Check}
          tone={matchSource === 'page_text' ? 'success' : 'info'}
          label={t(`matchSources.${matchSource}`)}
        />
      ) : (
        // The key resets open sheets when the list recycles the row.
        <ItemActions key={item.id} payImport={payImport} item={item} />
      )}
    </Row>
  );
}

export function ItemRow({ payImport, item }: ItemRowProps): ReactElement {
  const { t } = useTranslation('payImportsStaff');
  const { formatSource } = usePayImportTexts();
  const { hasDetailPane: isWide } = useStaffLayout();
  const recipient = <ItemRecipient payImport={payImport} item={item} />;
  const viewButton = !!item.fileId && (
    <IconButton
      variant="plain"
      icon={Eye}
      label={t('view', { name: formatSource(item) })}
      onPress={() => router.push(`/staff/pay/imports/${payImport.id}/${item.id}`)}
    />
  );

  if (!isWide) {
    return (
      <Column gap={8} style={{ paddingVertical: 12 }}>
        <Row>
          <ItemSource item={item} />
          {viewButton}
        </Row>
        {recipient}
      </Column>
    );
  }
  return (
    <Row gap={8} style={{ paddingVertical: isUnresolvedItem(item) ? 9 : 5 }}>
      <Row style={{ width: '38%' }}>
        <ItemSource item={item} />
      </Row>
      <Icon icon={ArrowRight} color="textSecondary" size={18} />
      <Column isFlexible>{recipient}</Column>
      {viewButton}
    </Row>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    paddingRight: 24,
  },
});
