import { MAX_DOCUMENT_PAGE_COUNT } from '@relais/contracts';
import { useMutation } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import Zap from 'lucide-react-native/icons/zap';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import {
  Column,
  IconButton,
  Screen,
  ThemeProvider,
  useLayoutSize,
  useToasts,
} from '../../../design-system';
import { useServices } from '../../../runtime/use-services';
import type { CameraHandle } from '../../../services/capture-services';
import { getGuideSize, mapGuideToPhoto, type GuideFormat } from '../crop-geometry';
import type { PageCapture } from '../use-page-capture';
import { CameraControls } from './camera-controls';
import { CameraUnavailableScreen } from './camera-unavailable-screen';
import { EdgeGuide, GuideHint } from './edge-guide';
import { useCameraPermission } from './use-camera-permission';

const LANDSCAPE_CONTROLS_WIDTH = 340;

interface CameraStepProps {
  capture: PageCapture;
  title: string;
  defaultGuideFormat: GuideFormat;
  onImport: () => void;
  onBack: () => void;
}

export function CameraStep({
  capture,
  title,
  defaultGuideFormat,
  onImport,
  onBack,
}: CameraStepProps): ReactElement {
  const { t } = useTranslation('capture', { keyPrefix: 'camera' });
  const { camera, imageEditor, playHaptic } = useServices();
  const { showError } = useToasts();
  const isGranted = useCameraPermission();
  const cameraRef = useRef<CameraHandle>(null);
  const [previewSize, onLayout] = useLayoutSize();
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [guideFormat, setGuideFormat] = useState(defaultGuideFormat);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const pageNumber = capture.pageIndex + 1;

  const shutter = useMutation({
    async mutationFn(cameraHandle: CameraHandle) {
      playHaptic('impact');
      const uri = await cameraHandle.takePhoto();
      const size = await imageEditor.getImageSize(uri);
      const crop = mapGuideToPhoto(guideFormat, previewSize, size);
      capture.addPhoto({
        kind: 'image',
        uri,
        fileName: `page-${pageNumber}`,
        size,
        crop,
        rotationDegrees: 0,
      });
    },
    onError: showError,
  });

  if (isGranted === false || status === 'failed')
    return (
      <CameraUnavailableScreen
        cause={isGranted ? 'failed' : 'denied'}
        title={title}
        onImport={onImport}
        onBack={onBack}
      />
    );

  const torchButton = (
    <IconButton
      icon={Zap}
      variant={isTorchOn ? 'accent' : 'surface'}
      label={t(isTorchOn ? 'torchOff' : 'torchOn')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  return (
    <ThemeProvider appearance="dark">
      <StatusBar style="light" />
      <Screen
        isWide
        headerVariant="modal"
        title={title}
        subtitle={t('pagePosition', { number: pageNumber, maxCount: MAX_DOCUMENT_PAGE_COUNT })}
        actions={torchButton}
        onBack={onBack}
      >
        <Column isFlexible style={isLandscape && { flexDirection: 'row' }}>
          <Column isFlexible fill="surfaceMuted" onLayout={onLayout}>
            {isGranted && (
              <camera.CameraView
                ref={cameraRef}
                isTorchOn={isTorchOn}
                onReady={() => setStatus('ready')}
                onError={() => setStatus('failed')}
              />
            )}
            <EdgeGuide size={getGuideSize(guideFormat, previewSize)} />
          </Column>
          <Column justify="center" style={isLandscape && { width: LANDSCAPE_CONTROLS_WIDTH }}>
            <GuideHint format={guideFormat} onChangeFormat={setGuideFormat} />
            <CameraControls
              capture={capture}
              isShutterEnabled={status === 'ready' && !shutter.isPending}
              isSavingPhoto={shutter.isPending}
              onShutter={() => cameraRef.current && shutter.mutate(cameraRef.current)}
              onImport={onImport}
            />
          </Column>
        </Column>
      </Screen>
    </ThemeProvider>
  );
}
