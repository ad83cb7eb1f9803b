import type { Commune } from '@relais/contracts';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery, useDebouncedValue } from '../../api';
import {
  BottomSheet,
  Column,
  IconText,
  ListRow,
  QueryFallback,
  SearchField,
} from '../../design-system';

interface CommuneSearchProps {
  /** For example a postcode, to list its communes at once. */
  initialQuery?: string;
  onSelect: (commune: Commune) => void;
}

function CommuneResults({ query, onSelect }: { query: string } & CommuneSearchProps): ReactElement {
  const { t } = useTranslation('communes');
  const communesQuery = useApiQuery(
    'searchCommunes',
    { query: { query } },
    { isTransient: true, keepsPreviousData: true },
  );
  if (!communesQuery.data) return <QueryFallback query={communesQuery} />;
  if (communesQuery.data.items.length === 0) return <IconText text={t('noMatch')} />;
  return (
    <Column>
      {communesQuery.data.items.map((commune) => (
        <ListRow
          key={commune.code}
          icon={MapPin}
          title={`${commune.name} (${commune.departmentCode})`}
          onPress={() => onSelect(commune)}
        />
      ))}
    </Column>
  );
}

function CommuneSearch({ initialQuery = '', onSelect }: CommuneSearchProps): ReactElement {
  const { t } = useTranslation('communes');
  const [text, setText] = useState(initialQuery);
  const query = useDebouncedValue(text.trim());
  return (
    <>
      <SearchField
        label={t('searchLabel')}
        value={text}
        onChangeText={setText}
        autoFocus={!initialQuery}
      />
      {query ? <CommuneResults query={query} onSelect={onSelect} /> : <IconText text={t('hint')} />}
    </>
  );
}

export function CommuneSheet({
  isOpen,
  onClose,
  initialQuery,
  onSelect,
}: CommuneSearchProps & { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation('communes');

  function selectCommune(commune: Commune): void {
    onClose();
    onSelect(commune);
  }

  return (
    <BottomSheet isOpen={isOpen} isFullHeight title={t('title')} onClose={onClose}>
      <CommuneSearch initialQuery={initialQuery} onSelect={selectCommune} />
    </BottomSheet>
  );
}
