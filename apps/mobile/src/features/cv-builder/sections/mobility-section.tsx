import { DRIVING_LICENCES, type CvContent } from '@relais/contracts';
import Car from 'lucide-react-native/icons/car';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FilterChip,
  ListCard,
  Row,
  Section,
  SwitchRow,
  useFormField,
  type SchemaForm,
} from '../../../design-system';

export function MobilitySection({ form }: { form: SchemaForm<CvContent> }): ReactElement {
  const { t } = useTranslation('cvBuilder', { keyPrefix: 'mobility' });
  const { value: licences, onChange: setLicences } = useFormField(form, 'licences');
  const vehicleField = useFormField(form, 'hasVehicle');
  return (
    <Section title={t('section')}>
      <Row gap={8} isWrapping>
        {DRIVING_LICENCES.map((licence) => {
          const isSelected = licences.includes(licence);
          const otherLicences = licences.filter((other) => other !== licence);
          return (
            <FilterChip
              key={licence}
              role="checkbox"
              label={t('licence', { licence })}
              icon={isSelected ? Check : undefined}
              isSelected={isSelected}
              onPress={() => setLicences(isSelected ? otherLicences : [...licences, licence])}
            />
          );
        })}
      </Row>
      <ListCard>
        <SwitchRow
          icon={Car}
          title={t('hasVehicle')}
          isOn={vehicleField.value}
          onChange={vehicleField.onChange}
        />
      </ListCard>
    </Section>
  );
}
