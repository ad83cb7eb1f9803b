import { router } from 'expo-router';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Files from 'lucide-react-native/icons/files';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  Icon,
  IconTile,
  Row,
  Text,
  type IconComponent,
} from '../../../design-system';

interface ActionCardProps {
  icon: IconComponent;
  title: string;
  subtitle: string;
  path: string;
  isPrimary?: boolean;
}

function ActionCard({ icon, title, subtitle, path, isPrimary }: ActionCardProps): ReactElement {
  return (
    <Card
      fill={isPrimary ? 'brand' : 'surface'}
      onPress={() => router.push(path)}
      style={{ flexGrow: 1, flexShrink: 1, flexBasis: 280, justifyContent: 'center' }}
    >
      <Row gap={12}>
        {isPrimary ? (
          <Column fill="accent" radius="input" padding={12}>
            <Icon icon={icon} color="onAccent" size={24} />
          </Column>
        ) : (
          <IconTile icon={icon} />
        )}
        <Column gap={2} isFlexible>
          <Text variant="bodyStrong" color={isPrimary ? 'onBrand' : 'text'}>
            {title}
          </Text>
          <Text variant="label" color={isPrimary ? 'onBrandSecondary' : 'textSecondary'}>
            {subtitle}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function PayActionCards(): ReactElement {
  const { t } = useTranslation(['payDocuments', 'payImportsStaff', 'payrollExportsStaff']);
  return (
    <Row gap={12} align="stretch" isWrapping>
      <ActionCard
        isPrimary
        icon={Files}
        title={t('payImportsStaff:title')}
        subtitle={t('payImportsStaff:subtitle')}
        path="/staff/pay/imports/new"
      />
      <ActionCard
        icon={FilePlus}
        title={t('staff.publishTitle')}
        subtitle={t('staff.publishSubtitle')}
        path="/staff/pay/new"
      />
      <ActionCard
        icon={FileSpreadsheet}
        title={t('payrollExportsStaff:title')}
        subtitle={t('payrollExportsStaff:subtitle')}
        path="/staff/pay/exports"
      />
    </Row>
  );
}
