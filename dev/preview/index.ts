import '@expo/metro-runtime';

import './src/layout-direction';
import { startPreview } from './src/start-preview';

void startPreview();
