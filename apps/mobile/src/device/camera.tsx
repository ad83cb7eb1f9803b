import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraService, CameraViewProps } from '../services/capture-services';

function DeviceCameraView({ ref, isTorchOn, onReady, onError }: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto was called without a mounted CameraView');
      const { uri } = await cameraRef.current.takePictureAsync({ quality: 0.95 });
      return uri;
    },
  }));

  // No `ratio`: on Android it changes the preview from cover to contain scaling.
  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: CameraService = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  CameraView: DeviceCameraView,
};
