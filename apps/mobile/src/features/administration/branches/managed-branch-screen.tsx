import { formatPhoneNumber } from '@relais/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../../api';
import {
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  QueryGate,
  Screen,
  ScreenScrollView,
  Section,
  StaleDataNotice,
} from '../../../design-system';
import { OpeningHoursCard } from '../../branches/opening-hours-card';
import type { AdministrationDetailProps } from '../administration-list';

export function ManagedBranchDetail({
  id,
  headerVariant,
}: AdministrationDetailProps): ReactElement {
  const { t } = useTranslation(['administration', 'auth', 'branches']);
  const branchQuery = useApiQuery('getBranch', { params: { id } });

  return (
    <QueryGate query={branchQuery} headerVariant={headerVariant}>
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
          <StaleDataNotice query={branchQuery} />
          <ScreenScrollView onRefresh={branchQuery.refetch}>
            <ListCard>
              <ListRow
                leading={<IconTile icon={MapPin} size="small" />}
                title={t('branches.address')}
                subtitle={`${address}, ${city}`}
              />
              <ListRow
                leading={<IconTile icon={Phone} size="small" />}
                title={t('auth:fields.phone')}
                subtitle={formatPhoneNumber(phone)}
              />
              <ListRow
                leading={<IconTile icon={Globe} size="small" />}
                title={t('branches.timeZone')}
                subtitle={t(`branches.timeZones.${timeZone}`)}
              />
            </ListCard>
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
