import { useImperativeHandle, type ReactElement } from 'react';

import type {
  CameraService,
  CameraViewProps,
} from '../../../apps/mobile/src/services/capture-services';
import { drawSpecimen } from '../../server/src/demo/specimens/draw-specimen';
import { SPECIMEN_CONTENTS } from '../../server/src/demo/specimens/specimen-contents';

const SCENE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="2000" height="2666" viewBox="0 0 1000 1333">
  <rect width="1000" height="1333" fill="#2B312D"/>
  <g transform="rotate(-1.5 500 666) translate(150 171)">${drawSpecimen(SPECIMEN_CONTENTS.medical, 'Inès Benali', '2029-01-07')}</g>
</svg>`;
const sceneUri = URL.createObjectURL(new Blob([SCENE_SVG], { type: 'image/svg+xml' }));

/** Shows and photographs a specimen page on a table. */
function PreviewCameraView({ ref, isTorchOn, onReady, onError }: CameraViewProps): ReactElement {
  useImperativeHandle(ref, () => ({ takePhoto: async () => sceneUri }));
  return (
    <img
      src={sceneUri}
      alt=""
      onLoad={onReady}
      onError={onError}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        filter: isTorchOn ? 'brightness(1.3)' : undefined,
      }}
    />
  );
}

/** Set the localStorage item `preview-camera-permission` to `denied` to see that state. */
async function hasPermission(): Promise<boolean> {
  return localStorage.getItem('preview-camera-permission') !== 'denied';
}

export const camera: CameraService = {
  hasPermission,
  requestPermission: hasPermission,
  CameraView: PreviewCameraView,
};
