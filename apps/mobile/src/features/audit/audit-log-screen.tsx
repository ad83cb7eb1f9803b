import type { AuditLogEntry, AuditLogQuery } from '@relais/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import FolderClock from 'lucide-react-native/icons/folder-clock';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiListQuery } from '../../api';
import {
  BottomSheet,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  QueryRowList,
  Screen,
} from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { usePersonName } from '../personal-data/use-person-name';
import { AUDIT_ACTION_LABELS } from './action-labels';

type AuditFilter = Pick<AuditLogQuery, 'actorId' | 'subjectUserId'>;

export function openAuditLog(filter: AuditFilter = {}): void {
  router.push({ pathname: '/staff/administration/audit', params: filter });
}

function AuditEntryRow({
  entry,
  onPress,
}: {
  entry: AuditLogEntry;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('audit');
  const { locale, formatDayAndTime } = useFormats();
  const getPersonName = usePersonName();
  const { action, actor, subject, resourceName, createdAt } = entry;
  const targetName = subject ? getPersonName(subject) : resourceName;
  const isRead = action === 'file.opened' || action === 'application.viewed';
  const actorText = actor ? t('actor', { name: getPersonName(actor) }) : t('system');

  return (
    <ListRow
      leading={
        <IconTile size="small" icon={isRead ? Eye : ScrollText} tone={isRead ? 'info' : 'brand'} />
      }
      title={[AUDIT_ACTION_LABELS[action][locale], targetName].filter(Boolean).join(' · ')}
      subtitle={`${actorText} · ${formatDayAndTime(createdAt)}`}
      onPress={actor || subject ? onPress : undefined}
    />
  );
}

function AuditFilterSheet({
  entry: { actor, subject },
  onClose,
}: {
  entry: AuditLogEntry;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('audit');
  const getPersonName = usePersonName();

  function applyFilter(filter: AuditFilter): void {
    onClose();
    openAuditLog(filter);
  }

  return (
    <BottomSheet isOpen title={t('filter')} onClose={onClose}>
      <ListCard>
        {actor && (
          <ListRow
            icon={UserRound}
            title={t('byActor', { name: getPersonName(actor) })}
            onPress={() => applyFilter({ actorId: actor.id })}
          />
        )}
        {subject && (
          <ListRow
            icon={FolderClock}
            title={t('bySubject', { name: getPersonName(subject) })}
            onPress={() => applyFilter({ subjectUserId: subject.id })}
          />
        )}
      </ListCard>
    </BottomSheet>
  );
}

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation('audit');
  const getPersonName = usePersonName();
  const { actorId, subjectUserId } = useLocalSearchParams<AuditFilter>();
  const entriesQuery = useApiListQuery('listAuditEvents', { query: { actorId, subjectUserId } });
  const [selectedEntry, setSelectedEntry] = useState<AuditLogEntry>();

  function describeFilter(): string | undefined {
    const { actor, subject } = entriesQuery.data?.items[0] ?? {};
    if (actorId && actor) return t('byActor', { name: getPersonName(actor) });
    return subjectUserId && subject ? t('bySubject', { name: getPersonName(subject) }) : undefined;
  }

  return (
    <Screen title={t('title')} subtitle={describeFilter()}>
      <QueryRowList
        query={entriesQuery}
        renderRow={(item) => <AuditEntryRow entry={item} onPress={() => setSelectedEntry(item)} />}
        emptyState={
          <EmptyState
            illustration="emptyApplications"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
      />
      {selectedEntry && (
        <AuditFilterSheet entry={selectedEntry} onClose={() => setSelectedEntry(undefined)} />
      )}
    </Screen>
  );
}
