import { LOCALES, type Locale } from '@relais/contracts';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListRow, OptionSheet, type IconComponent, type Option } from '../../design-system';
import { LANGUAGE_NAMES } from '../../i18n/language-names';
import { APPEARANCES } from '../../runtime/preferences';
import { useServices } from '../../runtime/use-services';

interface OptionListRowProps<Value> {
  icon: IconComponent;
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function OptionListRow<Value extends string>({
  icon,
  ...sheetProps
}: OptionListRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = sheetProps.options.find(({ value }) => value === sheetProps.value);
  return (
    <>
      <ListRow
        icon={icon}
        title={sheetProps.title}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...sheetProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { preferences } = useServices();
  const { locale } = useStore(preferences);
  return (
    <OptionListRow<Locale | 'system'>
      icon={Languages}
      title={t('language')}
      options={[
        { value: 'system', label: t('systemLanguage'), description: t('systemLanguageHint') },
        ...LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
      ]}
      value={locale ?? 'system'}
      onChange={(value) => preferences.setState({ locale: value === 'system' ? null : value })}
    />
  );
}

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { preferences } = useServices();
  const { appearance } = useStore(preferences);
  return (
    <OptionListRow
      icon={Moon}
      title={t('appearance')}
      options={APPEARANCES.map((value) => ({ value, label: t(`appearances.${value}`) }))}
      value={appearance}
      onChange={(value) => preferences.setState({ appearance: value })}
    />
  );
}
