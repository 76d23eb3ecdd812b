// The Android implementation. Metro resolves widget-service.ios.ts on iOS.
import { matchLanguage } from '@pixmill/contract/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { createWidgetContent } from '@/features/widget/widget-content';
import type { WidgetContent, WidgetService } from '@/services/widget-service';

import { renderAndroidWidget } from './android-widget';

/** The name in app.config.js. */
const WIDGET_NAME = 'ToolsWidget';
const STORAGE_KEY = 'widget-content-v1';

/** Android can add the widget before the app has ever run; it then shows the defaults in the device's language. */
async function loadContent(): Promise<WidgetContent> {
  const storedContent = await AsyncStorage.getItem(STORAGE_KEY);
  if (storedContent) return JSON.parse(storedContent) as WidgetContent;
  return createWidgetContent({}, matchLanguage(getLocales().map((locale) => locale.languageTag)));
}

/** Call this while the bundle loads: Android starts the task without the app's screens when it needs a new drawing. */
export function createWidgetService(): WidgetService {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(renderAndroidWidget(await loadContent(), widgetInfo));
  });

  return {
    async updateWidget(content) {
      await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(content));
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: (info) => renderAndroidWidget(content, info),
      });
    },
  };
}
