import { formatFullName, moveUserSchema } from '@relais/contracts';
import { useLocalSearchParams } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation, useApiQuery } from '../../api';
import {
  BottomSheet,
  Button,
  Card,
  DetailRow,
  FormSubmitButton,
  IconText,
  QueryGate,
  Screen,
  ScreenScrollView,
  useSchemaForm,
} from '../../design-system';
import { AuditLinksSection } from '../audit/audit-links-section';
import { BranchField } from '../branches/branch-field';
import type { AdministrationDetailProps } from './administration-list';

function MoveUserSheet({ userId, onClose }: { userId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation('administration', { keyPrefix: 'workers' });
  const moveUser = useApiMutation('moveUser');
  const form = useSchemaForm({
    schema: moveUserSchema,
    defaultValues: { branchId: '' },
    onSubmit: (body) => moveUser.mutateAsync({ params: { id: userId }, body }).then(onClose),
  });
  return (
    <BottomSheet
      isOpen
      title={t('move')}
      onClose={onClose}
      footer={<FormSubmitButton form={form} label={t('confirmMove')} />}
    >
      <BranchField form={form} name="branchId" label={t('newBranch')} />
      <IconText text={t('moveHint')} />
    </BottomSheet>
  );
}

export function WorkerAccountDetail({
  id,
  headerVariant,
}: AdministrationDetailProps): ReactElement {
  const { t } = useTranslation(['administration', 'auth', 'settings']);
  const [isMoving, setIsMoving] = useState(false);
  return (
    <QueryGate
      query={useApiQuery('getWorkerAccount', { params: { id } })}
      headerVariant={headerVariant}
    >
      {(account) => (
        <Screen
          headerVariant={headerVariant}
          title={formatFullName(account)}
          subtitle={t(`settings:roles.${account.role}`)}
          footer={
            !!account.email && (
              <Button
                icon={ArrowRightLeft}
                label={t('workers.move')}
                onPress={() => setIsMoving(true)}
              />
            )
          }
        >
          <ScreenScrollView>
            <Card>
              <DetailRow
                label={t('auth:fields.email')}
                value={account.email ?? t('workers.purged')}
              />
              <DetailRow label={t('branch')} value={account.branchName} />
            </Card>
            <AuditLinksSection userId={id} />
          </ScreenScrollView>
          {isMoving && <MoveUserSheet userId={id} onClose={() => setIsMoving(false)} />}
        </Screen>
      )}
    </QueryGate>
  );
}

export function WorkerAccountScreen(): ReactElement {
  return <WorkerAccountDetail id={useLocalSearchParams<{ id: string }>().id} />;
}
