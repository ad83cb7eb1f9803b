import { CONTRACT_TYPES, OFFER_SORTS, SECTORS } from '@relais/contracts';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDebouncedValue } from '../../../api';
import {
  BottomSheet,
  Button,
  FilterChip,
  Row,
  Section,
  SegmentedControl,
  TextLink,
} from '../../../design-system';
import { SectorGrid } from '../sectors/sector-grid';
import { useOfferTexts } from '../use-offer-texts';
import { AreaFilter } from './area-filter';
import { DEFAULT_OFFER_FILTERS, useOfferSearch, type OfferFiltersProps } from './use-offer-search';

const MAIN_SECTORS = SECTORS.slice(0, 6);

/** A toolbar chip opens the sheet on its own filter. */
export type FilterScope = 'all' | 'area' | 'contract' | 'sector';

function SectorFilter({
  filters,
  onChange,
  isAlone,
}: OfferFiltersProps & { isAlone: boolean }): ReactElement {
  const { t } = useTranslation('offers', { keyPrefix: 'filters' });
  const [isExpanded, setIsExpanded] = useState(
    isAlone || filters.sectors.some((sector) => !MAIN_SECTORS.includes(sector)),
  );
  return (
    <Section
      isCompact
      title={t('sector')}
      accessory={
        !isExpanded && (
          <TextLink
            label={t('allSectors', { sectorCount: SECTORS.length })}
            onPress={() => setIsExpanded(true)}
          />
        )
      }
    >
      <SectorGrid
        sectors={isExpanded ? SECTORS : MAIN_SECTORS}
        value={filters.sectors}
        onChange={(sectors) => onChange({ ...filters, sectors })}
      />
    </Section>
  );
}

function ContractFilter({ filters, onChange }: OfferFiltersProps): ReactElement {
  const { t } = useTranslation('offers');
  return (
    <Section isCompact title={t('filters.contract')}>
      <Row gap={8} isWrapping>
        {CONTRACT_TYPES.map((contractType) => {
          const isSelected = filters.contractTypes.includes(contractType);
          const otherTypes = filters.contractTypes.filter((type) => type !== contractType);
          return (
            <FilterChip
              key={contractType}
              role="checkbox"
              isFlexible
              isSelected={isSelected}
              icon={isSelected ? Check : undefined}
              label={t(`contractTypes.${contractType}`)}
              onPress={() =>
                onChange({
                  ...filters,
                  contractTypes: isSelected ? otherTypes : [...otherTypes, contractType],
                })
              }
            />
          );
        })}
      </Row>
    </Section>
  );
}

interface FilterSheetProps extends OfferFiltersProps {
  scope: FilterScope;
  keyword: string;
  onClose: () => void;
}

/** Edits a draft of `filters`. Counting its results also loads the page that the list will show. */
export function FilterSheet({
  scope,
  keyword,
  filters,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation(['offers', 'common']);
  const { getCountValues } = useOfferTexts();
  const [draft, setDraft] = useState(filters);
  const offerCount = useOfferSearch(keyword, useDebouncedValue(draft)).data?.totalCount;
  const isShown = (filterScope: FilterScope): boolean => scope === 'all' || scope === filterScope;

  function getSubmitLabel(): string {
    if (offerCount === undefined) return t('filters.submit');
    return offerCount === 0
      ? t('filters.submitEmpty')
      : t('filters.submitCount', getCountValues(offerCount));
  }

  function applyDraft(): void {
    onChange(draft);
    onClose();
  }

  const footer = (
    <Row gap={8}>
      {scope === 'all' && (
        <Button
          variant="outline"
          label={t('common:clear')}
          onPress={() => setDraft(DEFAULT_OFFER_FILTERS)}
        />
      )}
      <Button isFlexible label={getSubmitLabel()} onPress={applyDraft} />
    </Row>
  );

  return (
    <BottomSheet isOpen title={t('filters.title')} onClose={onClose} footer={footer}>
      {isShown('sector') && (
        <SectorFilter filters={draft} onChange={setDraft} isAlone={scope === 'sector'} />
      )}
      {isShown('contract') && <ContractFilter filters={draft} onChange={setDraft} />}
      {isShown('area') && <AreaFilter filters={draft} onChange={setDraft} />}
      {scope === 'all' && (
        <Section isCompact title={t('filters.sort')}>
          <SegmentedControl
            options={OFFER_SORTS.map((value) => ({ value, label: t(`sorts.${value}`) }))}
            value={draft.sort}
            onChange={(sort) => setDraft({ ...draft, sort })}
          />
        </Section>
      )}
    </BottomSheet>
  );
}
