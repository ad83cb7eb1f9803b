import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, SearchField, type ListQueryState } from '../../design-system';
import { QueueList } from '../../navigation/staff/queue-list';
import type { QueueRowContent } from '../../navigation/staff/queue-row';
import { QueueTabs } from '../../navigation/staff/queue-tabs';
import { StaffSplitScreen } from '../../navigation/staff/staff-split-screen';
import { useStableSelection } from '../../navigation/staff/use-stable-selection';
import { openAuditLog } from '../audit/audit-log-screen';

const TABS = ['staff', 'branches', 'workers'] as const;
export type AdministrationTab = (typeof TABS)[number];

export interface AdministrationDetailProps {
  id: string;
  headerVariant?: 'pane';
}

interface AdministrationListProps<Item> {
  tab: AdministrationTab;
  searchText: string;
  onSearch: (text: string) => void;
  filter?: ReactNode;
  footer?: ReactNode;
  query: ListQueryState<Item>;
  describeItem: (item: Item) => QueueRowContent;
  Detail: ComponentType<AdministrationDetailProps>;
}

/** One tab of the administration section: a searchable list and its detail pane. */
export function AdministrationList<Item extends { id: string }>({
  tab,
  searchText,
  onSearch,
  filter,
  footer,
  query,
  describeItem,
  Detail,
}: AdministrationListProps<Item>): ReactElement {
  const { t } = useTranslation(['administration', 'audit']);
  const selection = useStableSelection(`/staff/administration/${tab}`, query.data?.items);
  const { selectedId } = selection;

  const toolbar = (
    <>
      <QueueTabs
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={(nextTab) => router.setParams({ tab: nextTab, selectedId: '' })}
      />
      {filter}
      <SearchField label={t(`search.${tab}`)} value={searchText} onChangeText={onSearch} />
    </>
  );
  return (
    <StaffSplitScreen
      section="administration"
      actions={
        <IconButton icon={ScrollText} label={t('audit:title')} onPress={() => openAuditLog()} />
      }
      toolbar={toolbar}
      footer={footer}
      detail={selectedId && <Detail key={selectedId} id={selectedId} headerVariant="pane" />}
    >
      <QueueList
        query={query}
        selection={selection}
        describeItem={describeItem}
        emptyState={
          <EmptyState
            illustration="emptyOffers"
            title={t('emptyTitle')}
            message={t(`emptyMessages.${tab}`)}
          />
        }
      />
    </StaffSplitScreen>
  );
}
