import { matchLanguage } from '@pixmill/contract/languages';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LogoMark } from '@/components/artwork/logo-mark';
import { Backdrop } from '@/components/layout/backdrop';
import { Screen } from '@/components/layout/screen';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { FieldLabel } from '@/components/ui/field-label';
import { ListRow } from '@/components/ui/list-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { LANGUAGE_NAMES } from '@/i18n/language-names';
import type { RootScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/services-context';
import { SPACING } from '@/theme/tokens';

import { ClearCacheRow } from './clear-cache-row';
import { LanguageSheet } from './language-sheet';
import { RetentionCard } from './retention-card';
import { THEMES, useSettingsStore } from './settings-store';
import { usePendingDirection } from './use-direction-reload';

const DIVIDER_INSET = 48;

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { t, i18n } = useTranslation();
  const { device } = useServices();
  const theme = useSettingsStore((state) => state.theme);
  const pendingDirection = usePendingDirection();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  return (
    <Screen title={t('settings.title')} backdrop={<Backdrop />}>
      <Card>
        <FieldLabel label={t('settings.theme')} />
        <SegmentedControl
          label={t('settings.theme')}
          options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={theme}
          onChange={(nextTheme) => useSettingsStore.setState({ theme: nextTheme })}
        />
      </Card>
      <Card isList>
        <ListRow
          icon={Languages}
          title={t('settings.language')}
          value={LANGUAGE_NAMES[matchLanguage([i18n.language])].nativeName}
          onPress={() => setIsLanguageSheetOpen(true)}
        />
      </Card>
      {pendingDirection && <Banner icon={Info} tone="neutral" title={t('settings.directionPending')} />}
      <RetentionCard />
      <Card isList>
        <ClearCacheRow />
        <Divider startInset={DIVIDER_INSET} />
        <ListRow
          icon={ShieldCheck}
          title={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>
      <View style={styles.about}>
        <LogoMark size={44} />
        <Text weight="600" style={styles.appName}>
          {t('common.appName')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('settings.version', { version: device.getAppVersion() })}
        </Text>
      </View>
      <LanguageSheet isOpen={isLanguageSheetOpen} onClose={() => setIsLanguageSheetOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end', paddingVertical: SPACING.lg },
  appName: { marginTop: SPACING.sm },
});
