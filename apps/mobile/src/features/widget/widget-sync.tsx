import { matchLanguage } from '@pixmill/contract/languages';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToolUsageStore } from '@/features/jobs/tool-usage-store';
import { useServices } from '@/services/services-context';

import { rankTools } from './rank-tools';
import { createWidgetContent } from './widget-content';

/** Redraws the home screen widget when the ranking or the language changes. */
export function WidgetSync(): null {
  const { widget } = useServices();
  const { language } = useTranslation().i18n;
  const rankingKey = useToolUsageStore((state) => rankTools(state.usageByTool).join());

  useEffect(() => {
    const content = createWidgetContent(useToolUsageStore.getState().usageByTool, matchLanguage([language]));
    // After a failure the widget keeps its previous shortcuts, and the next launch updates it.
    widget.updateWidget(content).catch(() => undefined);
  }, [widget, language, rankingKey]);

  return null;
}
