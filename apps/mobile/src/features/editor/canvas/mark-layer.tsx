import type { Dimensions } from '@pixmill/contract/resize';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { G } from 'react-native-svg';

import { createCenteredRect, getMatrixScale, type Matrix, transformPoint } from '../model/geometry';
import type { Mark, SignatureMark, TextMark } from '../model/marks';
import { getDisplayedTurns, type Orientation } from '../model/orientation';
import { estimateTextDimensions, TEXT_LINE_HEIGHT, wrapText } from '../model/text-layout';
import { InkPath } from './ink-path';
import { getRectStyle } from './physical-layout';
import { SvgLayer } from './svg-layer';

/** The box of a text mark is this much larger than its estimate, so that the text engine never wraps a line. */
const TEXT_BOX_FACTOR = 3;

interface LayerProps {
  /** From source px to the points of the layer's parent. */
  matrix: Matrix;
  orientation: Orientation;
  /** Receives the dimensions in em of each text mark. */
  onMeasureText?: (markId: string, dimensions: Dimensions) => void;
}

function SignatureInk({ mark, matrix, orientation }: LayerProps & { mark: SignatureMark }): ReactElement {
  const { strokes, strokeWidth, width, height } = mark.signature;
  const { x, y } = transformPoint(matrix, mark.center);
  const degrees = 90 * getDisplayedTurns(orientation, mark.quarterTurns);
  const scale = mark.scale * getMatrixScale(matrix);
  return (
    <G transform={`translate(${x} ${y}) rotate(${degrees}) scale(${scale}) translate(${-width / 2} ${-height / 2})`}>
      {strokes.map((points, index) => (
        <InkPath key={index} points={points} color={mark.color} width={strokeWidth} />
      ))}
    </G>
  );
}

/** A native text view, because react-native-svg draws text glyph by glyph and so cannot shape Arabic or Hindi. */
function TextBlock({ mark, matrix, orientation, onMeasureText }: LayerProps & { mark: TextMark }): ReactElement {
  const fontSize = mark.scale * getMatrixScale(matrix);
  const estimate = estimateTextDimensions(mark.text, mark.wrapWidth);
  const box = {
    width: estimate.width * fontSize * TEXT_BOX_FACTOR,
    height: estimate.height * fontSize * TEXT_BOX_FACTOR,
  };
  const rotate = `${90 * getDisplayedTurns(orientation, mark.quarterTurns)}deg`;
  return (
    <View
      aria-hidden
      style={[
        styles.textBox,
        getRectStyle(createCenteredRect(transformPoint(matrix, mark.center), box)),
        { transform: [{ rotate }] },
      ]}
    >
      <Text
        allowFontScaling={false}
        selectable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          onMeasureText?.(mark.id, { width: layout.width / fontSize, height: layout.height / fontSize })
        }
        style={[styles.text, { color: mark.color, fontSize, lineHeight: fontSize * TEXT_LINE_HEIGHT }]}
      >
        {wrapText(mark.text, mark.wrapWidth).join('\n')}
      </Text>
    </View>
  );
}

/**
 * Draws `marks` over its parent, on the screen and for export: strokes, then signatures, then text. A flip moves a
 * signature or text with the picture but keeps it readable.
 */
export function MarkLayer({ marks, ...layerProps }: LayerProps & { marks: Mark[] }): ReactElement {
  const strokes = marks.filter((mark) => mark.kind === 'stroke');
  const signatures = marks.filter((mark) => mark.kind === 'signature');
  const texts = marks.filter((mark) => mark.kind === 'text');
  return (
    <>
      {strokes.length + signatures.length > 0 && (
        <SvgLayer>
          <G transform={`matrix(${layerProps.matrix.join(' ')})`}>
            {strokes.map(({ id, points, color, width }) => (
              <InkPath key={id} points={points} color={color} width={width} />
            ))}
          </G>
          {signatures.map((mark) => (
            <SignatureInk key={mark.id} mark={mark} {...layerProps} />
          ))}
        </SvgLayer>
      )}
      {texts.map((mark) => (
        <TextBlock key={mark.id} mark={mark} {...layerProps} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  textBox: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  text: { fontWeight: '600', textAlign: 'center', writingDirection: 'auto', includeFontPadding: false },
});
