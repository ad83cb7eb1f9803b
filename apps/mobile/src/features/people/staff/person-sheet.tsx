import { formatFullName, type PersonListItem } from '@relais/contracts';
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
  onSelect: (person: PersonListItem) => void;
}

function PersonSearch({ onSelect }: PersonSearchProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const describePerson = usePersonDescription();
  const [text, setText] = useState('');
  const peopleQuery = useApiQuery(
    'listPeople',
    { query: { query: useDebouncedValue(text) } },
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
  onClose,
  onSelect,
}: PersonSearchProps & { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation('people');
  return (
    <BottomSheet isOpen={isOpen} isFullHeight title={t('choosePerson')} onClose={onClose}>
      <PersonSearch
        onSelect={(person) => {
          onClose();
          onSelect(person);
        }}
      />
    </BottomSheet>
  );
}
