import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '@/app';

import { createPreviewServices } from './create-preview-services';
import { emulateFontScale } from './emulate-font-scale';

const DEFAULT_API_URL = 'http://localhost:3000';

const styles = StyleSheet.create({ root: { flex: 1 } });

/** Starts the app in a browser. The query parameters `apiUrl` and `fontScale` are optional. */
export async function startPreview(): Promise<void> {
  const query = new URLSearchParams(window.location.search);
  if (query.has('fontScale')) emulateFontScale(Number(query.get('fontScale')));

  const services = await createPreviewServices(
    query.get('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? DEFAULT_API_URL,
  );

  // react-native-web resolves start and end styles from the nearest `dir` prop, which React Native's types lack.
  const directionProps = { dir: services.device.getLayoutDirection() };
  document.documentElement.dir = directionProps.dir;

  function PreviewRoot(): ReactElement {
    return (
      <View style={styles.root} {...directionProps}>
        <App services={services} />
      </View>
    );
  }
  registerRootComponent(PreviewRoot);
}
