import { MAX_DOCUMENT_PAGE_COUNT } from '@relais/contracts';
import Check from 'lucide-react-native/icons/check';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated from 'react-native-reanimated';

import {
  Button,
  Column,
  createAnimation,
  DURATIONS_MS,
  Icon,
  IconButton,
  RADII,
  Row,
  Text,
  Touchable,
  useIsNarrowWindow,
  useTheme,
  type ButtonProps,
  type IconComponent,
} from '../../../design-system';
import { PageThumbnail, THUMBNAIL_STYLE } from '../page-thumbnail';
import type { PageCapture } from '../use-page-capture';

/** A shorter window gives the height of the page slots to the preview. */
const MIN_SLOTS_WINDOW_HEIGHT = 640;

const SCALE_TO_THUMBNAIL = createAnimation(
  { from: { opacity: 0.4, transform: [{ translateY: -240 }, { scale: 4 }] } },
  DURATIONS_MS.photoCapture,
);

function PageSlot({
  capture,
  pageIndex,
}: {
  capture: PageCapture;
  pageIndex: number;
}): ReactElement {
  const { colors, isMotionReduced } = useTheme();
  const page = capture.pages[pageIndex];
  const isCurrent = pageIndex === capture.pageIndex;

  if (!page) {
    const color = isCurrent ? 'accent' : 'textSecondary';
    return (
      <Column
        aria-hidden
        style={[
          THUMBNAIL_STYLE,
          isCurrent ? styles.currentSlot : styles.laterSlot,
          { borderColor: colors[color] },
        ]}
      >
        <Text variant="bodyStrong" color={color}>
          {pageIndex + 1}
        </Text>
      </Column>
    );
  }
  return (
    <Animated.View style={!isMotionReduced && SCALE_TO_THUMBNAIL}>
      <PageThumbnail
        page={page}
        pageIndex={pageIndex}
        isSelected={isCurrent}
        onPress={() => capture.openReview(pageIndex)}
      />
      <Column fill="accent" radius="full" padding={4} style={styles.badge}>
        <Icon icon={Check} color="onAccent" size={12} />
      </Column>
    </Animated.View>
  );
}

/** Shows its icon alone when the room beside the shutter is too narrow for its label. */
function SideButton({ icon, ...buttonProps }: ButtonProps & { icon: IconComponent }): ReactElement {
  const isNarrow = useIsNarrowWindow();
  return (
    <Row isFlexible justify="center">
      {isNarrow ? (
        <IconButton size={56} icon={icon} {...buttonProps} />
      ) : (
        <Button isCompact isFlexible {...buttonProps} />
      )}
    </Row>
  );
}

interface CameraControlsProps {
  capture: PageCapture;
  isShutterEnabled: boolean;
  isSavingPhoto: boolean;
  onShutter: () => void;
  onImport: () => void;
}

export function CameraControls({
  capture,
  isShutterEnabled,
  isSavingPhoto,
  onShutter,
  onImport,
}: CameraControlsProps): ReactElement {
  const { t } = useTranslation('capture');
  const { colors } = useTheme();
  const hasSlots = useWindowDimensions().height >= MIN_SLOTS_WINDOW_HEIGHT;
  return (
    <Column gap={16} style={styles.controls}>
      {hasSlots && (
        <Row gap={12} justify="center">
          {Array.from({ length: MAX_DOCUMENT_PAGE_COUNT }, (_value, pageIndex) => (
            <PageSlot key={pageIndex} capture={capture} pageIndex={pageIndex} />
          ))}
        </Row>
      )}
      <Row gap={12}>
        <SideButton variant="outline" icon={Upload} label={t('import')} onPress={onImport} />
        <Touchable
          aria-label={t('camera.shutter')}
          disabled={!isShutterEnabled}
          onPress={onShutter}
          style={[styles.shutter, { borderColor: colors.text }]}
        >
          <Column isFlexible radius="full" fill={isShutterEnabled ? 'text' : 'borderStrong'} />
        </Touchable>
        <SideButton
          variant="primary"
          icon={Check}
          label={t('camera.finish')}
          isDisabled={capture.pages.length === 0}
          isLoading={isSavingPhoto}
          onPress={() => capture.openReview(0)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { width: '100%', maxWidth: 440, alignSelf: 'center', padding: 16, paddingTop: 4 },
  currentSlot: { borderWidth: 2 },
  laterSlot: { borderWidth: 1, borderStyle: 'dashed' },
  badge: { position: 'absolute', top: -6, right: -6 },
  shutter: { width: 80, height: 80, padding: 5, borderWidth: 4, borderRadius: RADII.full },
});
