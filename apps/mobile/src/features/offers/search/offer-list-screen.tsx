import type { OfferSummary } from '@relais/contracts';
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
} from '../../../design-system';
import { OfferCard, OfferListSkeleton } from '../offer-card';
import { FilterChips } from './filter-chips';
import { FilterSheet, type FilterScope } from './filter-sheet';
import { KeywordField } from './keyword-field';
import { NoOffersState } from './no-offers-state';
import { ResultSummary } from './result-summary';
import { countActiveFilters, DEFAULT_OFFER_FILTERS, useOfferSearch } from './use-offer-search';

const renderOffer = ({ item }: { item: OfferSummary }): ReactElement => <OfferCard offer={item} />;

export function OfferListScreen(): ReactElement {
  const { t } = useTranslation('offers');
  const [keyword, setKeyword] = useState('');
  const [filters, setFilters] = useState(DEFAULT_OFFER_FILTERS);
  const [sheetScope, setSheetScope] = useState<FilterScope>();
  // The key of KeywordField: a new value remounts it empty.
  const [resetCount, setResetCount] = useState(0);
  const offersQuery = useOfferSearch(keyword, filters);
  const result = offersQuery.data;

  function openFilterSheet(scope: FilterScope): void {
    Keyboard.dismiss();
    setSheetScope(scope);
  }

  function resetSearch(): void {
    setFilters(DEFAULT_OFFER_FILTERS);
    setResetCount(resetCount + 1);
  }

  return (
    <Screen title={t('title')} headerVariant="root">
      <Row gap={8} style={{ paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 }}>
        <Column isFlexible>
          <KeywordField key={resetCount} onChange={setKeyword} />
        </Column>
        <IconButton
          variant="primary"
          size={52}
          icon={SlidersHorizontal}
          label={t('filters.title')}
          badgeCount={countActiveFilters(filters)}
          onPress={() => openFilterSheet('all')}
        />
      </Row>
      <FilterChips filters={filters} onPress={openFilterSheet} />
      <QueryList
        // Each search starts at the top of its own list.
        key={JSON.stringify([keyword, filters])}
        query={offersQuery}
        renderItem={renderOffer}
        header={result && <ResultSummary result={result} filters={filters} onChange={setFilters} />}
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
            onEdit={() => openFilterSheet('all')}
            onReset={resetSearch}
          />
        }
      />
      {sheetScope && (
        <FilterSheet
          scope={sheetScope}
          keyword={keyword}
          filters={filters}
          onChange={setFilters}
          onClose={() => setSheetScope(undefined)}
        />
      )}
    </Screen>
  );
}
