import type { ComponentType, Ref } from 'react';

import type { LocalFile } from './file-services';

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Size {
  x: number;
  y: number;
}

export interface CameraHandle {
  /** Returns the photo's URI. */
  takePhoto(): Promise<string>;
}

/** The view fills its parent with a centred, cover-scaled preview of the back camera. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface CameraService {
  hasPermission(): Promise<boolean>;
  /** Shows the system dialog if the system still allows it. Returns whether access is granted. */
  requestPermission(): Promise<boolean>;
  CameraView: ComponentType<CameraViewProps>;
}

export interface PhotoPicker {
  /** Returns an empty array when the user cancels. A photo can be HEIC. */
  pickPhotos(maxCount: number): Promise<LocalFile[]>;
}

/** Applied in this order, to the image turned upright by its EXIF orientation. */
export interface ImageEdit {
  /** In whole pixels. */
  crop: Rectangle;
  outputSize: Size;
  /** Clockwise. */
  rotationDegrees: number;
  format: 'jpeg' | 'png';
  /** From 0 to 1. PNG ignores it. */
  quality: number;
}

export interface ImageEditor {
  /** The upright size in pixels. Throws when the image cannot be decoded. */
  getImageSize(uri: string): Promise<Size>;
  saveImage(uri: string, edit: ImageEdit): Promise<Pick<LocalFile, 'uri' | 'sizeBytes'>>;
}
