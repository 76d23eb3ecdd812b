import { type ReactElement, useId } from 'react';
import { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

/** Illustration colours, the same in light and dark. */
const PALETTES = {
  sunset: { skyTop: '#FF6A33', skyBottom: '#FFC98A', sun: '#FFF3DC', farHills: '#7A2836', nearHills: '#35142A' },
  lagoon: { skyTop: '#2C8FA6', skyBottom: '#BFE8DA', sun: '#FFFBEA', farHills: '#1F6470', nearHills: '#123843' },
  dusk: { skyTop: '#5B4BB7', skyBottom: '#F3B4C4', sun: '#FFF1F0', farHills: '#46327F', nearHills: '#221B45' },
};

interface LandscapeProps {
  /** The centre and side of the square, in the units of the parent `Svg`. */
  x: number;
  y: number;
  size: number;
  rotation?: number;
  palette?: keyof typeof PALETTES;
}

/** The sample picture that all of the app's artwork is made of. */
export function Landscape({ x, y, size, rotation = 0, palette = 'sunset' }: LandscapeProps): ReactElement {
  const id = useId();
  const { skyTop, skyBottom, sun, farHills, nearHills } = PALETTES[palette];
  return (
    <G transform={`translate(${x} ${y}) rotate(${rotation}) scale(${size / 100}) translate(-50 -50)`}>
      <Defs>
        <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={skyTop} />
          <Stop offset={0.8} stopColor={skyBottom} />
        </LinearGradient>
        <ClipPath id={`${id}clip`}>
          <Rect width={100} height={100} rx={15} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id}clip)`}>
        <Rect width={100} height={100} fill={`url(#${id}sky)`} />
        <Circle cx={69} cy={33} r={11} fill={sun} />
        <Path d="M0 78 29 49l22 23 16-14 33 26v16H0z" fill={farHills} />
        <Path d="M0 90c14-10 27-13 42-8s34 5 58-4v22H0z" fill={nearHills} />
      </G>
    </G>
  );
}
