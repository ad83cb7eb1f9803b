import { formatFullName, type PersonListItem, type PeopleQuery } from '@relais/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery, useDebouncedValue } from '../../../api';
import {
  Avatar,
  BottomSheet,
  Column,
  IconText,
  ListRow,
  QueryFallback,
  SearchField,
} from '../../../design-system';
import { usePersonDescription } from './use-person-description';

interface PersonSearchProps {
  /** Lists only the people with this role. */
  personRole?: PeopleQuery['role'];
  onSelect: (person: PersonListItem) => void;
}

function PersonSearch({ personRole, onSelect }: PersonSearchProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const describePerson = usePersonDescription();
  const [text, setText] = useState('');
  const peopleQuery = useApiQuery(
    'listPeople',
    { query: { query: useDebouncedValue(text), role: personRole } },
    { keepsPreviousData: true },
  );
  const page = peopleQuery.data;

  return (
    <>
      <SearchField label={t('searchLabel')} value={text} onChangeText={setText} />
      {!page && <QueryFallback query={peopleQuery} />}
      <Column>
        {page?.items.map((person) => (
          <ListRow
            key={person.id}
            leading={<Avatar person={person} size={40} />}
            title={formatFullName(person)}
            subtitle={describePerson(person)}
            onPress={() => onSelect(person)}
          />
        ))}
      </Column>
      {page?.items.length === 0 && <IconText text={t('common:noResults')} />}
      {!!page?.nextCursor && <IconText text={t('refineSearch')} />}
    </>
  );
}

export function PersonSheet({
  isOpen,
  personRole,
  onClose,
  onSelect,
}: PersonSearchProps & { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation('people');
  return (
    <BottomSheet isOpen={isOpen} isFullHeight title={t('choosePerson')} onClose={onClose}>
      <PersonSearch
        personRole={personRole}
        onSelect={(person) => {
          onClose();
          onSelect(person);
        }}
      />
    </BottomSheet>
  );
}
