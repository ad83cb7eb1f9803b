import { CONTENT_TYPES } from '@relais/contracts';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Column, EmptyState, IconButton, Row, useLayoutSize } from '../../design-system';
import { useServices } from '../../runtime/use-services';
import type { SharedFile } from '../../services/file-services';
import { RotatedView } from './rotated-view';
import { useZoom } from './use-zoom';
import { MAX_SCALE } from './zoom-transform';

export interface PreviewToolbarProps {
  /** Shows the zoom and rotation buttons under the file. */
  hasToolbar?: boolean;
  /** More buttons for the toolbar. */
  actions?: ReactNode;
}

export function LocalFilePreview({
  file,
  hasToolbar,
  actions,
}: { file: SharedFile } & PreviewToolbarProps): ReactElement {
  const { t } = useTranslation('files');
  const { PdfView } = useServices();
  const [viewportSize, onLayout] = useLayoutSize();
  const { gesture, contentStyle, scale, multiplyScale } = useZoom(viewportSize);
  const [rotationDegrees, setRotationDegrees] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  // PdfView has its own zoom gestures.
  const isPdf = file.contentType === CONTENT_TYPES.pdf;

  if (hasFailed)
    return (
      <EmptyState
        illustration="error"
        title={t('previewFailedTitle')}
        message={t('previewFailedMessage')}
      />
    );

  const content = (
    <RotatedView size={viewportSize} rotationDegrees={rotationDegrees}>
      {isPdf ? (
        <PdfView uri={file.uri} onError={() => setHasFailed(true)} />
      ) : (
        <Image
          aria-label={file.fileName}
          alt={file.fileName}
          source={{ uri: file.uri }}
          resizeMode="contain"
          resizeMethod="none"
          onError={() => setHasFailed(true)}
          style={styles.image}
        />
      )}
    </RotatedView>
  );
  return (
    <>
      <Column isFlexible onLayout={onLayout} style={styles.viewport}>
        {isPdf ? (
          content
        ) : (
          <GestureDetector gesture={gesture}>
            <View collapsable={false} style={StyleSheet.absoluteFill}>
              <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
                {content}
              </Animated.View>
            </View>
          </GestureDetector>
        )}
      </Column>
      {hasToolbar && (
        <Row gap={8} padding={8} justify="center">
          {!isPdf && (
            <>
              <IconButton
                icon={ZoomOut}
                label={t('zoomOut')}
                isDisabled={scale === 1}
                onPress={() => multiplyScale(0.5)}
              />
              <IconButton
                icon={ZoomIn}
                label={t('zoomIn')}
                isDisabled={scale === MAX_SCALE}
                onPress={() => multiplyScale(2)}
              />
            </>
          )}
          <IconButton
            icon={RotateCw}
            label={t('rotate')}
            onPress={() => setRotationDegrees(rotationDegrees + 90)}
          />
          {actions}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  image: { flex: 1, margin: 12 },
});
