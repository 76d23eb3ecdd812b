import { Image } from 'expo-image';
import type { ReactElement } from 'react';

/** The app's icon with rounded corners, as on the splash screen. */
export function LogoMark({ size }: { size: number }): ReactElement {
  return <Image aria-hidden source={require('../../../assets/splash.png')} style={{ width: size, height: size }} />;
}
