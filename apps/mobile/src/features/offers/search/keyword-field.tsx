import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDebouncedValue } from '../../../api';
import { SearchField } from '../../../design-system';

/** Holds the typed text, so a keystroke renders this field alone. `onChange` must be stable. */
export function KeywordField({
  initialText = '',
  onChange,
}: {
  initialText?: string;
  onChange: (keyword: string) => void;
}): ReactElement {
  const { t } = useTranslation('offers');
  const [text, setText] = useState(initialText);
  const keyword = useDebouncedValue(text.trim());
  useEffect(() => onChange(keyword), [keyword, onChange]);
  return <SearchField label={t('searchLabel')} value={text} onChangeText={setText} />;
}
