import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { isolateText } from '@/i18n/formatters';
import { createThemedStyles, useTheme } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import type { StoredAccount } from './account-store';

const AVATAR_SIZE = 52;

interface ProfileCardProps {
  account: StoredAccount | undefined;
  isLoading: boolean;
}

export function ProfileCard({ account, isLoading }: ProfileCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  if (!account) {
    return (
      <Card style={styles.card}>
        <View aria-hidden style={[styles.avatar, styles.emptyAvatar]}>
          {isLoading && <ActivityIndicator color={colors.textSecondary} />}
        </View>
        <Text color="textSecondary" style={styles.texts}>
          {t(isLoading ? 'account.outcomes.signedIn' : 'account.loadFailed')}
        </Text>
      </Card>
    );
  }

  const { email, subscriptionActive } = account;
  return (
    <Card accessible style={styles.card}>
      <View aria-hidden style={[styles.avatar, subscriptionActive && styles.subscriberAvatar]}>
        <Text variant="title" color={subscriptionActive ? 'onAccent' : 'surface'} maxFontSizeMultiplier={1}>
          {email.charAt(0).toUpperCase()}
        </Text>
      </View>
      <View style={styles.texts}>
        {/* The zero-width space lets a long address wrap before its domain. */}
        <Text variant="heading">{isolateText(email.replace('@', '\u200B@'))}</Text>
        <Text variant="label" color="textSecondary">
          {t(subscriptionActive ? 'account.proPlan' : 'account.freePlan')}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
    backgroundColor: colors.text,
  },
  subscriberAvatar: { backgroundColor: colors.accent },
  emptyAvatar: { backgroundColor: colors.fill },
  texts: { flex: 1, gap: SPACING.xs / 2 },
}));
