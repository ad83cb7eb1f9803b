import { normalizeSearchText } from '@relais/contracts';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Option } from '../controls/segmented-control';
import { ListRow } from '../display/list-row';
import { SearchField } from '../fields/search-field';
import { Column } from '../primitives/box';
import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { BottomSheet } from './bottom-sheet';

/** A longer list gets a search field, and shows this many matches. */
const MAX_SHOWN_OPTION_COUNT = 24;

interface OptionRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

function OptionRow({ label, description, isSelected, onPress }: OptionRowProps): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isSelected} hasSelectionHaptic onPress={onPress}>
      <Column
        fill={isSelected ? 'brandSubtle' : undefined}
        radius="input"
        style={{ paddingHorizontal: 12 }}
      >
        <ListRow
          title={label}
          subtitle={description}
          trailing={
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'brandText' : 'borderStrong'}
            />
          }
        />
      </Column>
    </Touchable>
  );
}

interface OptionSheetProps<Value> {
  isOpen: boolean;
  title: string;
  options: readonly Option<Value>[];
  value: Value | '';
  onChange: (value: Value) => void;
  onClose: () => void;
}

function isSearchable(options: readonly unknown[]): boolean {
  return options.length > MAX_SHOWN_OPTION_COUNT;
}

function OptionList<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const shownOptions = options
    .filter(
      ({ label, description = '' }) =>
        !query ||
        normalizeSearchText(`${label} ${description}`).includes(normalizeSearchText(query)),
    )
    .slice(0, MAX_SHOWN_OPTION_COUNT);

  function selectOption(option: Option<Value>): void {
    onClose();
    onChange(option.value);
  }

  return (
    <>
      {isSearchable(options) && (
        <SearchField label={t('search')} value={query} onChangeText={setQuery} />
      )}
      {shownOptions.length === 0 && <Text color="textSecondary">{t('noResults')}</Text>}
      <Column role="radiogroup" aria-label={title}>
        {shownOptions.map((option) => (
          <OptionRow
            key={option.value}
            label={option.label}
            description={option.description}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </Column>
    </>
  );
}

/** Chooses one option, then closes. */
export function OptionSheet<Value extends string>(props: OptionSheetProps<Value>): ReactElement {
  const { isOpen, title, options, onClose } = props;
  return (
    <BottomSheet
      isOpen={isOpen}
      title={title}
      isFullHeight={isSearchable(options)}
      onClose={onClose}
    >
      <OptionList {...props} />
    </BottomSheet>
  );
}
