import '@expo/metro-runtime';

import { startPreview } from './src/start-preview';

void startPreview();
