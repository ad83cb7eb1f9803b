import { formatFullName, moveUserSchema } from '@relais/contracts';
import { useLocalSearchParams } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Mail from 'lucide-react-native/icons/mail';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation, useApiQuery } from '../../api';
import {
  Button,
  FormSheet,
  FormSubmitButton,
  IconText,
  IconTile,
  ListCard,
  ListRow,
  QueryGate,
  Screen,
  ScreenScrollView,
  StaleDataNotice,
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
    <FormSheet
      form={form}
      title={t('move')}
      onClose={onClose}
      footer={<FormSubmitButton form={form} label={t('confirmMove')} />}
    >
      <BranchField form={form} name="branchId" label={t('newBranch')} />
      <IconText text={t('moveHint')} />
    </FormSheet>
  );
}

export function WorkerAccountDetail({
  id,
  headerVariant,
}: AdministrationDetailProps): ReactElement {
  const { t } = useTranslation(['administration', 'auth', 'settings']);
  const [isMoving, setIsMoving] = useState(false);
  const accountQuery = useApiQuery('getWorkerAccount', { params: { id } });

  return (
    <QueryGate query={accountQuery} headerVariant={headerVariant}>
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
          <StaleDataNotice query={accountQuery} />
          <ScreenScrollView onRefresh={accountQuery.refetch}>
            <ListCard>
              <ListRow
                leading={<IconTile icon={Mail} size="small" />}
                title={t('auth:fields.email')}
                subtitle={account.email ?? t('workers.purged')}
              />
              <ListRow
                leading={<IconTile icon={Store} size="small" />}
                title={t('branch')}
                subtitle={account.branchName}
              />
            </ListCard>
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
