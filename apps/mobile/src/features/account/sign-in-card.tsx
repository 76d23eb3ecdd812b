import { DAILY_LIMITS } from '@pixmill/contract/quota';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoStackArtwork } from '@/components/artwork/photo-stack-artwork';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/theme/tokens';

import type { AccountActions } from './use-account-actions';

interface SignInCardProps {
  actions: AccountActions;
  isOnline: boolean;
  /** A banner, shown above the button. */
  notice?: ReactNode;
}

export function SignInCard({ actions, isOnline, notice }: SignInCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.introduction}>
        <PhotoStackArtwork kind="images" height={96} />
        <Text role="heading" variant="title" isCentered style={styles.title}>
          {t('account.signInTitle', { limit: DAILY_LIMITS.signed_in })}
        </Text>
        <Text color="textSecondary" isCentered style={styles.description}>
          {t('account.signInDescription')}
        </Text>
      </View>
      {notice}
      <Button
        label={t('account.signIn')}
        icon={Mail}
        isDisabled={!isOnline}
        isLoading={actions.pendingType === 'signIn'}
        onPress={() => actions.runAction({ type: 'signIn' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.lg },
  introduction: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.sm },
  title: { alignSelf: 'stretch', marginTop: SPACING.sm },
  description: { width: '100%', maxWidth: 300 },
});
