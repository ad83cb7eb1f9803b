import BellRing from 'lucide-react-native/icons/bell-ring';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  ConfirmationSheet,
  Icon,
  IconButton,
  Row,
  Text,
  type ButtonProps,
} from '../../design-system';
import { navigateBack } from '../../navigation/navigate-back';
import { useStaffLayout } from '../../navigation/staff/use-staff-layout';

interface ImportActionBarProps {
  /** What the primary action does, and what it leaves out. */
  summary?: string;
  warning?: string;
  primaryAction?: ButtonProps;
  cancelMessage: string;
  onCancel: () => Promise<unknown>;
}

export function ImportActionBar({
  summary,
  warning,
  primaryAction,
  cancelMessage,
  onCancel,
}: ImportActionBarProps): ReactElement {
  const { t } = useTranslation('imports');
  const { hasSidebar, hasDetailPane } = useStaffLayout();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancelProps = {
    variant: 'outline',
    label: t('cancel'),
    onPress: () => setIsConfirming(true),
  } as const;
  const Container = hasDetailPane ? Row : Column;

  return (
    <Container gap={8} justify="flex-end">
      {!!summary && (
        <Row gap={8} isFlexible={hasDetailPane}>
          {hasSidebar && <Icon icon={BellRing} color="brandText" />}
          <Column isFlexible>
            <Text variant={hasSidebar ? 'bodyStrong' : 'labelStrong'}>{summary}</Text>
            {!!warning && (
              <Text variant="label" color="textSecondary">
                {warning}
              </Text>
            )}
          </Column>
        </Row>
      )}
      <Row gap={8}>
        {primaryAction && !hasSidebar ? (
          <IconButton icon={Trash} {...cancelProps} />
        ) : (
          <Button isFlexible={!hasDetailPane} {...cancelProps} />
        )}
        {primaryAction && <Button isFlexible={!hasDetailPane} {...primaryAction} />}
      </Row>
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t('cancelTitle')}
        message={cancelMessage}
        confirmLabel={t('cancel')}
        cancelLabel={t('keep')}
        onConfirm={() => onCancel().then(navigateBack)}
        onClose={() => setIsConfirming(false)}
      />
    </Container>
  );
}
