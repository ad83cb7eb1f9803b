import type { Benefit } from '@relais/contracts';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../../api';
import {
  IconButton,
  IconText,
  IconTile,
  ListCard,
  ListRow,
  QueryView,
  Section,
} from '../../../design-system';
import { StaffSectionScreen } from '../../../navigation/staff/staff-section-screen';
import { useBenefitCategories } from '../benefit-categories';

function CategorySections({ benefits }: { benefits: Benefit[] }): ReactElement {
  const { t } = useTranslation('benefits');
  return (
    <>
      <IconText text={t('editor.scope')} />
      {useBenefitCategories().map(({ value, label, icon }) => {
        const categoryBenefits = benefits.filter(({ category }) => category === value);
        return (
          <Section key={value} title={label} isCompact>
            <ListCard>
              {categoryBenefits.map(({ id, title, summary }) => (
                <ListRow
                  key={id}
                  title={title}
                  subtitle={summary}
                  leading={<IconTile icon={icon} size="small" />}
                  onPress={() => router.push(`/staff/benefits/${id}`)}
                />
              ))}
              {categoryBenefits.length === 0 && (
                <ListRow
                  title={t('emptyTitle')}
                  actionIcon={Plus}
                  onPress={() => router.push(`/staff/benefits/new?category=${value}`)}
                />
              )}
            </ListCard>
          </Section>
        );
      })}
    </>
  );
}

export function StaffBenefitsScreen(): ReactElement {
  const { t } = useTranslation('benefits');
  return (
    <StaffSectionScreen
      section="benefits"
      actions={
        <IconButton
          variant="primary"
          icon={Plus}
          label={t('editor.newTitle')}
          onPress={() => router.push('/staff/benefits/new')}
        />
      }
    >
      <QueryView query={useApiQuery('listBenefits')}>
        {({ items }) => <CategorySections benefits={items} />}
      </QueryView>
    </StaffSectionScreen>
  );
}
