import type { ReactElement } from 'react';
import { FlexWidget, type HexColor, SvgWidget, TextWidget, type WidgetInfo } from 'react-native-android-widget';

import { arrangeShortcuts } from '@/features/widget/widget-content';
import type { WidgetContent, WidgetShortcut } from '@/services/widget-service';
import { COLORS, type Colors, RADII } from '@/theme/tokens';

import { drawToolIcon } from './draw-tool-icon';

const GAP_DP = 6;
/** A lower widget has one row of four tiles. */
const MIN_GRID_HEIGHT_DP = 140;

// The library calls these functions without React, so they can use no hooks.
function renderTile({ toolId, label, url }: WidgetShortcut, colors: Colors): ReactElement {
  return (
    <FlexWidget
      key={toolId}
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={label}
      style={{
        flex: 1,
        width: 0,
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 4,
        borderRadius: RADII.field,
        backgroundColor: colors.surface as HexColor,
      }}
    >
      <SvgWidget svg={drawToolIcon(toolId, colors.accent)} style={{ width: 22, height: 22, marginBottom: 4 }} />
      <TextWidget
        text={label}
        maxLines={2}
        truncate="END"
        allowFontScaling={false}
        style={{ fontSize: 12, fontWeight: '500', textAlign: 'center', color: colors.text as HexColor }}
      />
    </FlexWidget>
  );
}

function renderGrid(rows: WidgetShortcut[][], colors: Colors): ReactElement {
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: GAP_DP,
        flexGap: GAP_DP,
        borderRadius: RADII.field + GAP_DP,
        backgroundColor: colors.background as HexColor,
      }}
    >
      {rows.map((row, rowIndex) => (
        <FlexWidget
          key={rowIndex}
          style={{ flex: 1, height: 0, width: 'match_parent', flexDirection: 'row', flexGap: GAP_DP }}
        >
          {row.map((shortcut) => renderTile(shortcut, colors))}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

export function renderAndroidWidget(
  content: WidgetContent,
  { height }: Pick<WidgetInfo, 'height'>,
): { light: ReactElement; dark: ReactElement } {
  const rows = arrangeShortcuts(content, height < MIN_GRID_HEIGHT_DP ? 4 : 2);
  return { light: renderGrid(rows, COLORS.light), dark: renderGrid(rows, COLORS.dark) };
}
