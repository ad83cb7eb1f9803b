import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  Column,
  IconButton,
  QueryList,
  Row,
  Screen,
  SCREEN_MARGIN,
  Text,
  type ScreenHeaderProps,
} from '../../../design-system';
import { MapButton } from '../../map/map-button';
import { CreateAlertSheet } from '../../search-alerts/create-alert-sheet';
import { OfferListSkeleton, renderOfferCard } from '../offer-card';
import { FilterChips } from './filter-chips';
import { FilterSheet, type FilterScope } from './filter-sheet';
import { KeywordField } from './keyword-field';
import { NoOffersState } from './no-offers-state';
import { ResultSummary } from './result-summary';
import {
  buildSearchQuery,
  countActiveFilters,
  DEFAULT_OFFER_FILTERS,
  useOfferSearch,
  type OfferSearchState,
} from './use-offer-search';

interface OfferSearchScreenProps extends ScreenHeaderProps {
  /** The initial search, when the screen opens from its alert. */
  alertSearch?: OfferSearchState;
}

function getSearchKey({ keyword, filters }: OfferSearchState): string {
  return JSON.stringify(buildSearchQuery(keyword, filters));
}

export function OfferSearchScreen({
  alertSearch,
  actions,
  ...headerProps
}: OfferSearchScreenProps): ReactElement {
  const { t } = useTranslation('offers');
  const [keyword, setKeyword] = useState(alertSearch?.keyword ?? '');
  const [filters, setFilters] = useState(alertSearch?.filters ?? DEFAULT_OFFER_FILTERS);
  const [sheetName, setSheetName] = useState<FilterScope | 'alert'>();
  // The key of KeywordField: a new value remounts it empty.
  const [resetCount, setResetCount] = useState(0);
  const offersQuery = useOfferSearch(keyword, filters);
  const result = offersQuery.data;
  const searchKey = getSearchKey({ keyword, filters });
  const hasAlert = alertSearch && getSearchKey(alertSearch) === searchKey;
  const openAlertSheet = hasAlert ? undefined : () => openSheet('alert');
  const closeSheet = (): void => setSheetName(undefined);

  function openSheet(name: FilterScope | 'alert'): void {
    Keyboard.dismiss();
    setSheetName(name);
  }

  function resetSearch(): void {
    setKeyword('');
    setFilters(DEFAULT_OFFER_FILTERS);
    setResetCount(resetCount + 1);
  }

  return (
    <Screen
      {...headerProps}
      actions={
        <>
          {actions}
          <MapButton search={buildSearchQuery(keyword, filters)} />
        </>
      }
    >
      <Row gap={8} style={{ paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 }}>
        <Column isFlexible>
          <KeywordField key={resetCount} initialText={keyword} onChange={setKeyword} />
        </Column>
        <IconButton
          variant="primary"
          size={52}
          icon={SlidersHorizontal}
          label={t('filters.title')}
          badgeCount={countActiveFilters(filters)}
          onPress={() => openSheet('all')}
        />
      </Row>
      <FilterChips filters={filters} onPress={openSheet} />
      <QueryList
        // Each search starts at the top of its own list.
        key={searchKey + filters.sort}
        query={offersQuery}
        renderItem={renderOfferCard}
        header={
          result && (
            <ResultSummary
              result={result}
              filters={filters}
              onChange={setFilters}
              onCreateAlert={openAlertSheet}
            />
          )
        }
        skeleton={
          <Column gap={12} style={{ paddingTop: 8 }}>
            <Text color="textSecondary">{t('searching')}</Text>
            <OfferListSkeleton />
          </Column>
        }
        emptyState={
          <NoOffersState
            result={result}
            onWiden={(radiusKm) => setFilters({ ...filters, radiusKm })}
            onEdit={() => openSheet('all')}
            onReset={resetSearch}
            onCreateAlert={openAlertSheet}
          />
        }
      />
      {sheetName === 'alert' && (
        <CreateAlertSheet keyword={keyword} filters={filters} onClose={closeSheet} />
      )}
      {sheetName && sheetName !== 'alert' && (
        <FilterSheet
          scope={sheetName}
          keyword={keyword}
          filters={filters}
          onChange={setFilters}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
