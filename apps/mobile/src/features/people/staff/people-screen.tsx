import { formatFullName } from '@relais/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiListQuery, useDebouncedValue } from '../../../api';
import { Avatar, EmptyState, SearchField, SegmentedControl } from '../../../design-system';
import { QueueList } from '../../../navigation/staff/queue-list';
import { StaffSplitScreen, useDetailSelection } from '../../../navigation/staff/staff-split-screen';
import { PersonDetails } from './person-screen';
import { usePersonDescription } from './use-person-description';

const ROLE_FILTERS = ['all', 'candidate', 'temp'] as const;

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation('people');
  const describePerson = usePersonDescription();
  const [text, setText] = useState('');
  const [roleFilter, setRoleFilter] = useState<(typeof ROLE_FILTERS)[number]>('all');
  const query = {
    query: useDebouncedValue(text),
    role: roleFilter === 'all' ? undefined : roleFilter,
  };
  const peopleQuery = useApiListQuery('listPeople', { query }, { keepsPreviousData: true });
  const selection = useDetailSelection('/staff/people', peopleQuery.data?.items[0]?.id);
  const { selectedId } = selection;

  const toolbar = (
    <>
      <SearchField label={t('searchLabel')} value={text} onChangeText={setText} />
      <SegmentedControl
        options={ROLE_FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
        value={roleFilter}
        onChange={setRoleFilter}
      />
    </>
  );
  return (
    <StaffSplitScreen
      section="people"
      toolbar={toolbar}
      detail={
        selectedId && <PersonDetails key={selectedId} userId={selectedId} headerVariant="pane" />
      }
    >
      <QueueList
        query={peopleQuery}
        selection={selection}
        describeItem={(person) => ({
          leading: <Avatar person={person} />,
          title: formatFullName(person),
          subtitle: describePerson(person),
        })}
        emptyState={
          <EmptyState
            illustration="emptyOffers"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
      />
    </StaffSplitScreen>
  );
}
