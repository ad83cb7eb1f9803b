import Store from 'lucide-react-native/icons/store';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../../api';
import { IconButton, ListCard, ListRow, Section } from '../../../design-system';
import { BranchSelect } from '../../branches/branch-field';

interface StaffBranchesFieldProps {
  value: string[];
  onChange: (branchIds: string[]) => void;
  errorMessage?: string;
}

export function StaffBranchesField({
  value: branchIds,
  onChange,
  errorMessage,
}: StaffBranchesFieldProps): ReactElement {
  const { t } = useTranslation('administration');
  const branches = useApiQuery('listBranches', { query: {} }).data?.items ?? [];
  const selectedBranches = branches.filter(({ id }) => branchIds.includes(id));
  return (
    <Section isCompact title={t('tabs.branches')}>
      {selectedBranches.length > 0 && (
        <ListCard>
          {selectedBranches.map(({ id, name }) => (
            <ListRow
              key={id}
              icon={Store}
              title={name}
              trailing={
                <IconButton
                  variant="plain"
                  icon={X}
                  label={t('staff.removeBranch', { name })}
                  onPress={() => onChange(branchIds.filter((branchId) => branchId !== id))}
                />
              }
            />
          ))}
        </ListCard>
      )}
      <BranchSelect
        label={t('staff.addBranch')}
        value=""
        errorMessage={errorMessage}
        onChange={(branchId) => onChange([...new Set([...branchIds, branchId])])}
      />
    </Section>
  );
}
