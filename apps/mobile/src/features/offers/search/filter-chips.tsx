import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { FilterChip, SCREEN_MARGIN, type IconComponent } from '../../../design-system';
import type { FilterScope } from './filter-sheet';
import { useSearchAreaLabel, type OfferFilters } from './use-offer-search';

interface FilterChipsProps {
  filters: OfferFilters;
  onPress: (scope: FilterScope) => void;
}

export function FilterChips({ filters, onPress }: FilterChipsProps): ReactElement {
  const { t } = useTranslation(['offers', 'sectors']);
  const areaLabel = useSearchAreaLabel(filters);
  const sectorNames = filters.sectors.map((sector) => t(`sectors:${sector}`));
  const chips: { scope: Exclude<FilterScope, 'all'>; valueText?: string; icon?: IconComponent }[] =
    [
      {
        scope: 'area',
        icon: filters.position ? LocateFixed : MapPin,
        valueText: areaLabel,
      },
      {
        scope: 'contract',
        valueText: filters.contractTypes.map((type) => t(`contractTypes.${type}`)).join(', '),
      },
      {
        scope: 'sector',
        valueText:
          sectorNames.length > 1
            ? t('filters.sectorCount', { sectorCount: sectorNames.length })
            : sectorNames[0],
      },
    ];

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {chips.map(({ scope, valueText, icon }) => (
        <FilterChip
          key={scope}
          icon={icon}
          trailingIcon={valueText ? undefined : ChevronDown}
          isSelected={!!valueText}
          label={valueText || t(`filters.${scope}`)}
          onPress={() => onPress(scope)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, paddingBottom: 4 },
});
