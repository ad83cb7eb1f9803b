import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../api';
import {
  Button,
  Card,
  Column,
  ErrorBanner,
  IconText,
  IconTile,
  PageHeading,
  Screen,
  ScreenScrollView,
} from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { useCurrentUser } from '../../runtime/use-services';
import { SignOutButton } from '../settings/sign-out-button';

export function DeletionPendingScreen(): ReactElement {
  const { t } = useTranslation('personalData');
  const { formatDate } = useFormats();
  const { deletionDueDate } = useCurrentUser();
  const cancelDeletion = useApiMutation('cancelDeletion');

  const footer = (
    <>
      <ErrorBanner error={cancelDeletion.error} />
      <Button
        label={t('pending.cancel')}
        isLoading={cancelDeletion.isPending}
        onPress={() => cancelDeletion.mutate()}
      />
      <SignOutButton />
    </>
  );
  return (
    <Screen header={<Column padding={20} />} footer={footer}>
      <ScreenScrollView gap={16}>
        <IconTile icon={CalendarClock} tone="warning" size="large" />
        <PageHeading
          title={t('pending.title')}
          subtitle={
            deletionDueDate
              ? t('pending.dueDate', { date: formatDate(deletionDueDate, 'dateLong') })
              : undefined
          }
        />
        <Card>
          <IconText variant="body" color="text" icon={Undo2} text={t('pending.cancelHint')} />
          <IconText variant="body" color="text" icon={Archive} text={t('consequences.retention')} />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
