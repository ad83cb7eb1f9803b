import type { Branch } from '@relais/contracts';
import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../api';
import { Column, HeaderBar, IconButton, LogoTile, Row, Text, Touchable } from '../../design-system';
import { useCurrentUser } from '../../runtime/use-services';
import { useOpeningStatus } from '../branches/use-opening-status';
import { useLinkActions } from '../links/use-link-actions';

function OpeningStatus({ branch }: { branch: Branch }): ReactElement {
  const { isOpen, label } = useOpeningStatus(branch);
  return (
    <Row gap={6}>
      <Column
        fill={isOpen ? 'success' : 'borderStrong'}
        radius="full"
        style={{ width: 8, height: 8 }}
      />
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

export function BranchThreadHeader(): ReactElement {
  const { t } = useTranslation('branches');
  const { callPhone } = useLinkActions();
  const { branchId, branchName } = useCurrentUser();
  const { data: branch } = useApiQuery('getBranch', { params: { id: branchId } });

  return (
    <HeaderBar>
      <Touchable
        onPress={() => router.push(`/branches/${branchId}`)}
        style={{ flex: 1, paddingBottom: 4 }}
      >
        <Row gap={12}>
          <LogoTile size={48} isRound />
          <Column isFlexible>
            <Text variant="titleSmall" numberOfLines={2}>
              {t('branchName', { name: branchName })}
            </Text>
            {branch && <OpeningStatus branch={branch} />}
          </Column>
        </Row>
      </Touchable>
      {branch && (
        <IconButton icon={Phone} label={t('call')} onPress={() => callPhone(branch.phone)} />
      )}
    </HeaderBar>
  );
}
