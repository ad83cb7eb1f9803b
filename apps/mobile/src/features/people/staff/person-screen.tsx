import { formatFullName } from '@relais/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Clock from 'lucide-react-native/icons/clock';
import Folder from 'lucide-react-native/icons/folder';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../../api';
import {
  Button,
  CategoryTabs,
  Column,
  IconButton,
  QueryGate,
  Row,
  Screen,
  SCREEN_MARGIN,
} from '../../../design-system';
import { PersonApplicationsTab, PersonDocumentsTab } from './person-file-tabs';
import { PersonProfileTab } from './person-profile-tab';
import {
  PersonAdvancesTab,
  PersonAssignmentsTab,
  PersonPayDocumentsTab,
  PersonTimeEntriesTab,
} from './person-work-tabs';
import { usePersonDescription } from './use-person-description';

const TABS = [
  { value: 'profile', icon: UserRound, Content: PersonProfileTab },
  { value: 'documents', icon: Folder, Content: PersonDocumentsTab },
  { value: 'applications', icon: Send, Content: PersonApplicationsTab },
  { value: 'assignments', icon: BriefcaseBusiness, Content: PersonAssignmentsTab },
  { value: 'timeEntries', icon: Clock, Content: PersonTimeEntriesTab },
  { value: 'advances', icon: HandCoins, Content: PersonAdvancesTab },
  { value: 'payDocuments', icon: Wallet, Content: PersonPayDocumentsTab },
] as const;
const CANDIDATE_TABS = TABS.slice(0, 3);

function PersonActions({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation('people');
  return (
    <Row gap={8}>
      <IconButton
        variant="outline"
        size={56}
        icon={MessageCircle}
        label={t('write')}
        onPress={() => router.push(`/staff/messages/${userId}`)}
      />
      <Button
        isFlexible
        label={t('createAssignment')}
        onPress={() => router.push(`/staff/assignments/new?userId=${userId}`)}
      />
    </Row>
  );
}

export function PersonDetails({
  userId,
  headerVariant,
}: {
  userId: string;
  headerVariant?: 'pane';
}): ReactElement {
  const { t } = useTranslation('people');
  const describePerson = usePersonDescription();
  const [tabName, setTabName] = useState<(typeof TABS)[number]['value']>('profile');
  const { Content } = TABS.find(({ value }) => value === tabName) ?? TABS[0];

  return (
    <QueryGate
      query={useApiQuery('getPerson', { params: { id: userId } })}
      headerVariant={headerVariant}
    >
      {(person) => (
        <Screen
          headerVariant={headerVariant}
          title={formatFullName(person)}
          subtitle={describePerson(person)}
          footer={
            !person.deletionRequestedAt && !person.purgedAt && <PersonActions userId={userId} />
          }
        >
          <Column style={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: 6 }}>
            <CategoryTabs
              options={(person.role === 'temp' ? TABS : CANDIDATE_TABS).map(({ value, icon }) => ({
                value,
                icon,
                label: t(`tabs.${value}`),
              }))}
              value={tabName}
              onChange={setTabName}
            />
          </Column>
          <Content userId={userId} />
        </Screen>
      )}
    </QueryGate>
  );
}

export function PersonScreen(): ReactElement {
  return <PersonDetails userId={useLocalSearchParams<{ id: string }>().id} />;
}
