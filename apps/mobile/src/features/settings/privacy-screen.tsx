import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Backdrop } from '@/components/layout/backdrop';
import { Screen } from '@/components/layout/screen';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/theme/tokens';

const SECTIONS = [
  { key: 'uploads', icon: CloudUpload },
  { key: 'deletion', icon: Timer },
  { key: 'device', icon: Smartphone },
  { key: 'location', icon: MapPinOff },
  { key: 'identity', icon: ShieldCheck },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.privacy.title')} backdrop={<Backdrop />}>
      {SECTIONS.map(({ key, icon }) => (
        <Card key={key} style={styles.section}>
          <IconTile icon={icon} isAccent />
          <View style={styles.texts}>
            <Text role="heading" weight="600">
              {t(`settings.privacy.${key}.title`)}
            </Text>
            <Text variant="label" color="textSecondary">
              {t(`settings.privacy.${key}.description`)}
            </Text>
          </View>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { flexDirection: 'row' },
  texts: { flex: 1, gap: SPACING.xs },
});
