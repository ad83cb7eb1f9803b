import FolderClock from 'lucide-react-native/icons/folder-clock';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, Section } from '../../design-system';
import { openAuditLog } from './audit-log-screen';

export function AuditLinksSection({
  userId,
  isStaff,
}: {
  userId: string;
  isStaff?: boolean;
}): ReactElement {
  const { t } = useTranslation('audit');
  return (
    <Section isCompact title={t('title')}>
      <ListCard>
        {isStaff && (
          <ListRow
            icon={ScrollText}
            title={t('actorLink')}
            onPress={() => openAuditLog({ actorId: userId })}
          />
        )}
        <ListRow
          icon={FolderClock}
          title={t('subjectLink')}
          onPress={() => openAuditLog({ subjectUserId: userId })}
        />
      </ListCard>
    </Section>
  );
}
