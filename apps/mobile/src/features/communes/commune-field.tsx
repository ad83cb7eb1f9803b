import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../../design-system';
import { CommuneSheet } from './commune-sheet';

interface CommuneFieldProps {
  /** The name of the commune whose code the form starts with. */
  initialName?: string;
  initialQuery?: string;
  onChange: (communeCode: string) => void;
  errorMessage?: string;
}

/** Use as `<CommuneField {...useFormField(form, 'communeCode')} />`. */
export function CommuneField({
  initialName,
  initialQuery,
  onChange,
  errorMessage,
}: CommuneFieldProps): ReactElement {
  const { t } = useTranslation('communes');
  const [selectedName, setSelectedName] = useState(initialName);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('label')}
        icon={MapPin}
        valueText={selectedName}
        errorMessage={errorMessage}
        onPress={() => setIsOpen(true)}
      />
      <CommuneSheet
        isOpen={isOpen}
        initialQuery={initialQuery}
        onClose={() => setIsOpen(false)}
        onSelect={({ code, name }) => {
          setSelectedName(name);
          onChange(code);
        }}
      />
    </>
  );
}
