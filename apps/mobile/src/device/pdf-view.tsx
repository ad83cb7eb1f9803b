import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import type { PdfViewProps } from '../services/file-services';
import { convertToPdfSource } from './file-paths';

export function DevicePdfView({ uri, onError }: PdfViewProps): ReactElement {
  return (
    <PdfRendererView
      source={convertToPdfSource(uri, Platform.OS)}
      distanceBetweenPages={12}
      maxZoom={5}
      onError={onError}
      style={{ backgroundColor: 'transparent' }}
    />
  );
}
