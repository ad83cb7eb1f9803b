import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { Column, Icon, RADII, Touchable, useTheme } from '../../design-system';
import { RotatedView } from '../files/rotated-view';
import type { CapturedPage } from './captured-pages';

const THUMBNAIL_SIZE = { width: 48, height: 68 };

export const THUMBNAIL_STYLE = {
  ...THUMBNAIL_SIZE,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADII.statusChip,
} as const;

interface PageThumbnailProps {
  page: CapturedPage;
  pageIndex: number;
  isSelected: boolean;
  onPress: () => void;
}

export function PageThumbnail({
  page,
  pageIndex,
  isSelected,
  onPress,
}: PageThumbnailProps): ReactElement {
  const { t } = useTranslation('capture');
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t('pageNumber', { number: pageIndex + 1 })}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[THUMBNAIL_STYLE, { overflow: 'hidden', backgroundColor: colors.surface }]}
    >
      {page.kind === 'image' ? (
        <RotatedView size={THUMBNAIL_SIZE} rotationDegrees={page.rotationDegrees}>
          <Image source={{ uri: page.uri }} resizeMethod="resize" style={{ flex: 1 }} />
        </RotatedView>
      ) : (
        <Icon icon={FileText} />
      )}
      {isSelected && (
        <Column
          radius="statusChip"
          style={[StyleSheet.absoluteFill, { borderWidth: 3, borderColor: colors.accent }]}
        />
      )}
    </Touchable>
  );
}
