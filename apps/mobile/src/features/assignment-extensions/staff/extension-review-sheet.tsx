import { formatFullName, type ExtensionCheck } from '@relais/contracts';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../../api';
import {
  Avatar,
  Banner,
  BottomSheet,
  Button,
  Checkbox,
  Column,
  ErrorBanner,
  Icon,
  ListRow,
  Text,
  useToasts,
} from '../../../design-system';
import { useErrorTexts } from '../../../i18n/use-error-texts';
import { useFormats } from '../../../i18n/use-formats';
import { navigateBack } from '../../../navigation/navigate-back';
import { toggleId } from './toggle-id';

function hasWarning({ documentTypes }: ExtensionCheck): boolean {
  return documentTypes.length > 0;
}

function CheckRow({
  check,
  isConfirmed,
  onToggle,
}: {
  check: ExtensionCheck;
  isConfirmed: boolean;
  onToggle: () => void;
}): ReactElement {
  const { t } = useTranslation(['assignmentExtensionsStaff', 'documents']);
  const { translateErrorCode } = useErrorTexts();
  const name = formatFullName(check.user);

  function renderRow(
    result: string,
    color: 'danger' | 'warning' | 'success',
    trailing: ReactElement,
  ): ReactElement {
    const subtitle = (
      <>
        <Text variant="label" color="textSecondary">
          {check.jobTitle} · {check.clientName}
        </Text>
        <Text variant="label" color={color}>
          {result}
        </Text>
      </>
    );
    return (
      <ListRow
        leading={<Avatar person={check.user} size={40} />}
        title={name}
        subtitle={subtitle}
        trailing={trailing}
      />
    );
  }

  if (check.errorCode)
    return renderRow(
      translateErrorCode(check.errorCode),
      'danger',
      <Icon icon={Ban} color="danger" size={28} />,
    );
  if (!hasWarning(check))
    return renderRow(
      t('complete'),
      'success',
      <Icon icon={CircleCheck} color="success" size={28} />,
    );
  const documents = check.documentTypes.map((type) => t(`documents:types.${type}`)).join(', ');
  return renderRow(
    t('expiring', { documents }),
    'warning',
    <Checkbox label={t('extendAnyway', { name })} isChecked={isConfirmed} onChange={onToggle} />,
  );
}

export interface ExtensionPreview {
  endDate: string;
  checks: ExtensionCheck[];
}

export function ExtensionReviewSheet({
  endDate,
  checks,
  onClose,
}: ExtensionPreview & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('assignmentExtensionsStaff');
  const { formatDate } = useFormats();
  const { showSuccess } = useToasts();
  const extension = useApiMutation('extendAssignments');
  const [confirmedAssignmentIds, setConfirmedAssignmentIds] = useState<string[]>([]);
  const warnedChecks = checks.filter(hasWarning);
  const refusedChecks = checks.filter(({ errorCode }) => errorCode);
  const passedChecks = checks.filter((check) => !check.errorCode && !hasWarning(check));
  const assignmentIds = [...passedChecks.map(({ id }) => id), ...confirmedAssignmentIds];
  const count = assignmentIds.length;

  function finishExtension(): void {
    navigateBack();
    showSuccess(t('extended', { count }));
  }

  const footer = (
    <>
      <ErrorBanner error={extension.error} />
      <Button
        label={t('extend', { count })}
        isDisabled={count === 0}
        isLoading={extension.isPending}
        onPress={() =>
          extension.mutate(
            { body: { endDate, assignmentIds, confirmedAssignmentIds } },
            { onSuccess: finishExtension },
          )
        }
      />
    </>
  );
  return (
    <BottomSheet
      isOpen
      title={t('reviewTitle', { date: formatDate(endDate, 'dateLong') })}
      footer={footer}
      onClose={onClose}
    >
      {warnedChecks.length > 0 && (
        <Banner
          tone="warning"
          title={t('warning', { count: new Set(warnedChecks.map(({ user }) => user.id)).size })}
          message={t('warningMessage')}
        />
      )}
      <Column>
        {[...warnedChecks, ...refusedChecks, ...passedChecks].map((check) => (
          <CheckRow
            key={check.id}
            check={check}
            isConfirmed={confirmedAssignmentIds.includes(check.id)}
            onToggle={() => setConfirmedAssignmentIds((ids) => toggleId(ids, check.id))}
          />
        ))}
      </Column>
    </BottomSheet>
  );
}
