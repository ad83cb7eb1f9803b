import { DELETION_DELAY_DAYS } from '@relais/contracts';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, IconText, ListRow } from '../../design-system';

const CONSEQUENCES = [
  { name: 'signOut', icon: LogOut },
  { name: 'deadline', icon: CalendarClock },
  { name: 'retention', icon: Archive },
] as const;

export function DeletionRow(): ReactElement {
  const { t } = useTranslation('personalData');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow isDestructive icon={Trash} title={t('delete')} onPress={() => setIsOpen(true)} />
      <ConfirmationSheet
        isOpen={isOpen}
        title={t('sheetTitle')}
        confirmLabel={t('request')}
        cancelLabel={t('keepAccount')}
        onConfirm={() => router.push('/settings/deletion')}
        onClose={() => setIsOpen(false)}
      >
        {CONSEQUENCES.map(({ name, icon }) => (
          <IconText
            key={name}
            variant="body"
            color="text"
            iconColor="textSecondary"
            icon={icon}
            text={t(`consequences.${name}`, { dayCount: DELETION_DELAY_DAYS })}
          />
        ))}
      </ConfirmationSheet>
    </>
  );
}
