import type { PayImport } from '@relais/contracts';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../../api';
import { Banner, ConfirmationSheet } from '../../../design-system';
import { ImportActionBar } from '../../imports/import-action-bar';
import { isUnresolvedItem } from './item-status';
import { usePayImportTexts } from './use-pay-import-texts';

export function PayImportFooter({ payImport }: { payImport: PayImport }): ReactElement {
  const { t } = useTranslation('payImportsStaff');
  const { formatTitle } = usePayImportTexts();
  const publication = useApiMutation('publishPayImport');
  const deletion = useApiMutation('deletePayImport');
  const [isConfirming, setIsConfirming] = useState(false);

  const { id, kind, items } = payImport;
  const cancelProps = {
    cancelMessage: t('cancelMessage'),
    onCancel: () => deletion.mutateAsync({ params: { id } }),
  };
  if (items.length === 0) return <ImportActionBar {...cancelProps} />;

  const matchedItems = items.filter(({ status }) => status === 'matched');
  const unresolvedCount = items.filter(isUnresolvedItem).length;
  const hasMatches = matchedItems.length > 0;
  const label = hasMatches ? t(`publish.${kind}`, { count: matchedItems.length }) : t('finish');
  const summary = hasMatches
    ? t('notified', { count: new Set(matchedItems.map(({ userId }) => userId)).size })
    : t('nothingToPublish');
  const warning = unresolvedCount > 0 ? t('leftOut', { count: unresolvedCount }) : undefined;

  return (
    <>
      <ImportActionBar
        {...cancelProps}
        summary={summary}
        warning={warning}
        primaryAction={{
          label,
          isDisabled: !hasMatches && unresolvedCount > 0,
          onPress: () => setIsConfirming(true),
        }}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        isDestructive={false}
        icon={Send}
        title={label}
        message={`${formatTitle(payImport)}. ${summary}.`}
        confirmLabel={hasMatches ? t('confirmPublication') : label}
        onConfirm={() => publication.mutateAsync({ params: { id } })}
        onClose={() => setIsConfirming(false)}
      >
        {!!warning && <Banner tone="warning" message={warning} />}
      </ConfirmationSheet>
    </>
  );
}
