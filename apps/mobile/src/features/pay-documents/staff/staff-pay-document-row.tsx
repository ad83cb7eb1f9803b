import { capitalizeText, formatFullName, type StaffPayDocument } from '@relais/contracts';
import FileBadge from 'lucide-react-native/icons/file-badge';
import FileX from 'lucide-react-native/icons/file-x';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../../api';
import {
  ConfirmationSheet,
  IconButton,
  IconTile,
  ListRow,
  Row,
  StatusChip,
  Text,
  Touchable,
} from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { useFileActions } from '../../files/use-file-actions';

const KIND_ICONS = { payslip: ReceiptText, certificate: FileBadge };

export function StaffPayDocumentRow({
  payDocument,
  omitsName,
}: {
  payDocument: StaffPayDocument;
  /** For the list of one person's documents. */
  omitsName?: boolean;
}): ReactElement {
  const { t } = useTranslation('payDocuments');
  const { formatDate, formatMoney } = useFormats();
  const { openFile } = useFileActions();
  const revokePayDocument = useApiMutation('revokePayDocument');
  // An id rather than a flag: a list can recycle this row for another item while the sheet is open.
  const [confirmingId, setConfirmingId] = useState<string | null>(null);
  const { id, kind, period, user, file, netPayCents, revokedAt } = payDocument;
  const periodText = formatDate(period, 'monthYear');
  const netPayText = netPayCents !== null && formatMoney(netPayCents);
  const description = [t(`kinds.${kind}`), periodText, netPayText].filter(Boolean).join(' · ');

  return (
    <>
      <Row gap={8}>
        <Touchable onPress={() => openFile(file)} style={{ flex: 1 }}>
          <ListRow
            leading={
              <IconTile
                icon={KIND_ICONS[kind]}
                size="small"
                tone={revokedAt ? 'neutral' : 'brand'}
              />
            }
            title={omitsName ? capitalizeText(periodText) : formatFullName(user)}
            subtitle={omitsName ? t(`kinds.${kind}`) : description}
            trailing={omitsName && netPayText && <Text variant="bodyStrong">{netPayText}</Text>}
          />
        </Touchable>
        {revokedAt ? (
          <StatusChip label={t('staff.revoked')} />
        ) : (
          <IconButton
            variant="plain"
            icon={FileX}
            label={t('staff.revoke')}
            onPress={() => setConfirmingId(id)}
          />
        )}
      </Row>
      <ConfirmationSheet
        isOpen={confirmingId === id}
        icon={FileX}
        title={t('staff.revokeTitle')}
        message={t('staff.revokeMessage', { description, name: formatFullName(user) })}
        confirmLabel={t('staff.revoke')}
        onConfirm={() => revokePayDocument.mutateAsync({ params: { id } })}
        onClose={() => setConfirmingId(null)}
      />
    </>
  );
}
