import '@expo/metro-runtime';

import { registerApp } from '../../apps/mobile/src/register-app';
import { createPreviewServices } from './src/create-preview-services';

registerApp(createPreviewServices());
