import { capitalizeText, type BranchFields } from '@relais/contracts';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  FieldRow,
  FormDateTimeField,
  IconButton,
  Row,
  Section,
  Text,
  type SchemaForm,
} from '../../../design-system';
import { useWeekdays } from '../../branches/use-weekdays';

export const MORNING_PERIOD = { startTime: '08:30', endTime: '12:00' };
export const AFTERNOON_PERIOD = { startTime: '14:00', endTime: '18:00' };
const MAX_DAILY_PERIOD_COUNT = 3;

export function OpeningHoursEditor({ form }: { form: SchemaForm<BranchFields> }): ReactElement {
  const { t } = useTranslation(['administration', 'branches']);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'openingHours' });
  const periods = fields.map((field, index) => ({ ...field, index }));

  return (
    <Section title={t('branches:openingHours')}>
      {useWeekdays().map(({ isoWeekday, name: day }) => {
        const dayPeriods = periods.filter((period) => period.isoWeekday === isoWeekday);
        const isClosed = dayPeriods.length === 0;
        return (
          <Card key={isoWeekday} padding={12} gap={8}>
            <Row gap={8}>
              <Text role="heading" variant="bodyStrong" isFlexible>
                {capitalizeText(day)}
              </Text>
              {isClosed && <Text color="textSecondary">{t('branches:closed')}</Text>}
              <IconButton
                variant="tonal"
                icon={Plus}
                label={t('branches.addPeriod', { day })}
                isDisabled={dayPeriods.length >= MAX_DAILY_PERIOD_COUNT}
                onPress={() =>
                  append({ isoWeekday, ...(isClosed ? MORNING_PERIOD : AFTERNOON_PERIOD) })
                }
              />
            </Row>
            {dayPeriods.map(({ id, index }) => (
              <Row key={id} gap={4}>
                <Column isFlexible>
                  <FieldRow minWidths={[120, 120]}>
                    <FormDateTimeField
                      form={form}
                      mode="time"
                      name={`openingHours.${index}.startTime`}
                      label={t('branches.startTime')}
                    />
                    <FormDateTimeField
                      form={form}
                      mode="time"
                      name={`openingHours.${index}.endTime`}
                      label={t('branches.endTime')}
                    />
                  </FieldRow>
                </Column>
                <IconButton
                  variant="plain"
                  icon={X}
                  label={t('branches.removePeriod', { day })}
                  onPress={() => remove(index)}
                />
              </Row>
            ))}
          </Card>
        );
      })}
    </Section>
  );
}
