import { useMutation } from '@tanstack/react-query';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  BottomSheet,
  ErrorBanner,
  IconTile,
  ListCard,
  ListRow,
  useTheme,
} from '../../design-system';
import type { ImportSource } from './captured-pages';

const SOURCES = [
  { source: 'photos', icon: Images },
  { source: 'files', icon: FolderOpen },
] as const;

interface ImportSourceSheetProps {
  isOpen: boolean;
  /**
   * Opens the picker. The sheet stays open meanwhile, because iOS dismisses a picker with its
   * presenter. It then closes, unless the result is `false`: the user cancelled.
   */
  onSelect: (source: ImportSource) => Promise<unknown>;
  onClose: () => void;
}

export function ImportSourceSheet({
  isOpen,
  onSelect,
  onClose,
}: ImportSourceSheetProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const { colors } = useTheme();
  const selection = useMutation({
    mutationFn: (source: ImportSource) => onSelect(source),
    onSuccess(result) {
      if (result !== false) onClose();
    },
  });

  function closeSheet(): void {
    selection.reset();
    onClose();
  }

  return (
    <BottomSheet isOpen={isOpen} title={t('sources.title')} onClose={closeSheet}>
      <ListCard>
        {SOURCES.map(({ source, icon }) => (
          <ListRow
            key={source}
            leading={<IconTile icon={icon} />}
            title={t(`sources.${source}.title`)}
            subtitle={t(`sources.${source}.subtitle`)}
            trailing={
              selection.isPending &&
              selection.variables === source && (
                <ActivityIndicator aria-label={t('common:loading')} color={colors.brandText} />
              )
            }
            onPress={selection.isPending ? undefined : () => selection.mutate(source)}
          />
        ))}
      </ListCard>
      <ErrorBanner error={selection.error} />
    </BottomSheet>
  );
}
