import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  Column,
  FieldErrorMessage,
  FilterChip,
  IconTile,
  ListCard,
  ListRow,
  Row,
  Section,
  type IconComponent,
} from '../../design-system';
import type { EntryEditorProps } from './entry-sheet';

interface EntrySectionProps<Entry> {
  title: string;
  addLabel: string;
  /** Shown under `addLabel` while there is no entry. */
  hint?: string;
  icon: IconComponent;
  field: { value: Entry[]; onChange: (entries: Entry[]) => void };
  maxCount: number;
  /** Entries that one tap adds. */
  suggestions?: { label: string; entry: Entry }[];
  describeEntry: (entry: Entry) => { title: string; subtitle?: string; errorMessage?: string };
  Editor: ComponentType<EntryEditorProps<Entry>>;
}

/** A list of CV entries, each edited in a sheet. */
export function EntrySection<Entry>({
  title,
  addLabel,
  hint,
  icon,
  field: { value: entries, onChange },
  maxCount,
  suggestions = [],
  describeEntry,
  Editor,
}: EntrySectionProps<Entry>): ReactElement {
  const { t } = useTranslation('cvBuilder');
  // `entries.length` while a new entry is edited.
  const [editedIndex, setEditedIndex] = useState<number>();
  const canAdd = entries.length < maxCount;

  function openEditor(index: number): void {
    Keyboard.dismiss();
    setEditedIndex(index);
  }

  function replaceEntry(index: number, replacements: Entry[]): void {
    onChange([...entries.slice(0, index), ...replacements, ...entries.slice(index + 1)]);
    setEditedIndex(undefined);
  }

  return (
    <Section title={title}>
      <ListCard>
        {entries.map(describeEntry).map(({ errorMessage, ...texts }, index) => (
          <Column key={index} style={!!errorMessage && { paddingBottom: 12 }}>
            <ListRow
              {...texts}
              leading={<IconTile icon={icon} size="small" />}
              actionIcon={Pencil}
              onPress={() => openEditor(index)}
            />
            <FieldErrorMessage message={errorMessage} />
          </Column>
        ))}
        {canAdd && (
          <ListRow
            title={addLabel}
            subtitle={entries.length === 0 ? hint : undefined}
            leading={<IconTile icon={Plus} tone="accent" size="small" />}
            onPress={() => openEditor(entries.length)}
          />
        )}
      </ListCard>
      {canAdd && suggestions.length > 0 && (
        <Row gap={8} isWrapping>
          {suggestions.map(({ label, entry }) => (
            <FilterChip
              key={label}
              icon={Plus}
              label={label}
              accessibilityLabel={t('addSuggestion', { name: label })}
              onPress={() => onChange([...entries, entry])}
            />
          ))}
        </Row>
      )}
      {editedIndex !== undefined && (
        <Editor
          entry={entries[editedIndex]}
          onSave={(entry) => replaceEntry(editedIndex, [entry])}
          onRemove={editedIndex < entries.length ? () => replaceEntry(editedIndex, []) : undefined}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </Section>
  );
}
