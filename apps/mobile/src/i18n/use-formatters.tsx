import { matchLanguage } from '@pixmill/contract/languages';
import { createContext, type ReactElement, type ReactNode, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/services-context';

import { createFormatters, type Formatters } from './formatters';

const FormattersContext = createContext<Formatters | undefined>(undefined);

export function FormattersProvider({ children }: { children: ReactNode }): ReactElement {
  const { t, i18n } = useTranslation();
  const { device } = useServices();
  const { language } = i18n;
  const formatters = useMemo(() => {
    const regionalTag = device
      .getLanguageTags()
      .find((tag) => tag.startsWith(language) && matchLanguage([tag]) === language);
    return createFormatters(t, language, regionalTag ?? language, device.getLayoutDirection() === 'rtl');
  }, [t, language, device]);
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}

export function useFormatters(): Formatters {
  const formatters = use(FormattersContext);
  if (!formatters) throw new Error('useFormatters requires a FormattersProvider');
  return formatters;
}
