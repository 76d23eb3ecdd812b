import type { ToolId } from '@pixmill/contract/tools';

export interface WidgetShortcut {
  toolId: ToolId;
  /** The translated name of the tool. */
  label: string;
  url: string;
}

/** Everything that the home screen widget draws. The widget runs outside the app, so this must be serializable. */
export interface WidgetContent {
  shortcuts: WidgetShortcut[];
  isRtl: boolean;
}

export interface WidgetService {
  updateWidget(content: WidgetContent): Promise<void>;
}
