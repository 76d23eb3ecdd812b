import { isValidElement, type ReactNode } from 'react';

import { createWidgetContent } from '@/features/widget/widget-content';
import { COLORS } from '@/theme/tokens';

import { renderAndroidWidget } from './android-widget';
import { IosWidget } from './ios-widget';

const CONTENT = createWidgetContent({}, 'en');

/** Returns the value of `propName` on each element of the tree that has it, in drawing order. */
function collectProps(node: ReactNode, propName: string): unknown[] {
  if (Array.isArray(node)) return node.flatMap((child: ReactNode) => collectProps(child, propName));
  if (!isValidElement<{ children?: ReactNode; [name: string]: unknown }>(node)) return [];
  return [...(propName in node.props ? [node.props[propName]] : []), ...collectProps(node.props.children, propName)];
}

describe('Android', () => {
  it('opens each tool through its link', () => {
    const { light } = renderAndroidWidget(CONTENT, { height: 80 });

    expect(collectProps(light, 'clickActionData')).toEqual([
      { uri: 'app://tool/convert' },
      { uri: 'app://tool/compress' },
      { uri: 'app://tool/resize' },
      { uri: 'app://tool/pdf' },
    ]);
  });

  it('mirrors each row of the grid for a right-to-left language', () => {
    const { light } = renderAndroidWidget({ ...CONTENT, isRtl: true }, { height: 200 });

    expect(collectProps(light, 'text')).toEqual(['Compress', 'Convert', 'Image to PDF', 'Resize']);
  });

  it('draws the dark icons in the dark accent colour', () => {
    const { dark } = renderAndroidWidget(CONTENT, { height: 80 });

    expect(collectProps(dark, 'svg')[0]).toMatch(/^<svg .*stroke="#FF7A3D".*<path d=/);
  });
});

describe('iOS', () => {
  /** Evaluates the serialized function as the extension does: with @expo/ui and the JSX runtime as its only globals. */
  function evaluateLayout(props: object): ReactNode {
    const { jsx, jsxs } = jest.requireActual('react/jsx-runtime');
    const globals = {
      ...jest.requireActual('@expo/ui/swift-ui/modifiers'),
      ...Object.fromEntries(['HStack', 'Image', 'Link', 'Text', 'VStack'].map((name) => [name, name])),
      _jsx: jsx,
      _jsxs: jsxs,
      _jsxDEV: jsx,
      _jsxFileName: 'widget',
    };
    const layout = new Function('globals', `with (globals) return (${String(IosWidget)});`)(globals);
    return layout(props, { colorScheme: 'dark' });
  }

  it('links each shortcut without any variable of the app bundle', () => {
    const rows = [[{ label: 'Resize', url: 'app://tool/resize', symbolName: 'repeat' }]];

    expect(collectProps(evaluateLayout({ rows, colors: COLORS }), 'destination')).toEqual(['app://tool/resize']);
  });

  it('renders the placeholder, which has no props', () => {
    expect(collectProps(evaluateLayout({}), 'destination')).toEqual([]);
  });
});
