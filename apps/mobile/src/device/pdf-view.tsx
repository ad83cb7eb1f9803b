import type { ReactElement } from 'react';
import PdfRendererView from 'react-native-pdf-renderer';

import type { PdfViewProps } from '../services/file-services';

export function DevicePdfView({ uri, onError }: PdfViewProps): ReactElement {
  return (
    <PdfRendererView
      source={uri}
      distanceBetweenPages={12}
      maxZoom={5}
      onError={onError}
      style={{ backgroundColor: 'transparent' }}
    />
  );
}
