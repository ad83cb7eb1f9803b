import { formatPhoneNumber } from '@relais/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../../api';
import {
  Card,
  DetailRow,
  IconButton,
  QueryGate,
  Screen,
  ScreenScrollView,
  Section,
} from '../../../design-system';
import { OpeningHoursCard } from '../../branches/opening-hours-card';
import type { AdministrationDetailProps } from '../administration-list';

export function ManagedBranchDetail({
  id,
  headerVariant,
}: AdministrationDetailProps): ReactElement {
  const { t } = useTranslation(['administration', 'auth', 'branches']);
  return (
    <QueryGate query={useApiQuery('getBranch', { params: { id } })} headerVariant={headerVariant}>
      {({ name, address, city, phone, timeZone, openingHours }) => (
        <Screen
          headerVariant={headerVariant}
          title={name}
          actions={
            <IconButton
              icon={Pencil}
              label={t('edit')}
              onPress={() => router.push(`/staff/administration/branches/${id}/edit`)}
            />
          }
        >
          <ScreenScrollView>
            <Card>
              <DetailRow label={t('branches.address')} value={`${address}, ${city}`} />
              <DetailRow label={t('auth:fields.phone')} value={formatPhoneNumber(phone)} />
              <DetailRow
                label={t('branches.timeZone')}
                value={t(`branches.timeZones.${timeZone}`)}
              />
            </Card>
            <Section isCompact title={t('branches:openingHours')}>
              <OpeningHoursCard openingHours={openingHours} />
            </Section>
          </ScreenScrollView>
        </Screen>
      )}
    </QueryGate>
  );
}

export function ManagedBranchScreen(): ReactElement {
  return <ManagedBranchDetail id={useLocalSearchParams<{ id: string }>().id} />;
}
