import { DAILY_LIMITS } from '@pixmill/contract/quota';
import { useNavigation } from '@react-navigation/native';
import Zap from 'lucide-react-native/icons/zap';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/i18n/use-formatters';
import { SPACING } from '@/theme/tokens';

import type { StoredAccount } from './account-store';
import type { AccountActions } from './use-account-actions';

interface SubscriptionCardProps {
  /** Undefined while anonymous. */
  account: StoredAccount | undefined;
  actions: AccountActions;
}

function getExpiryKey({ subscriptionActive, willRenew }: StoredAccount): 'endedOn' | 'renewsOn' | 'activeUntil' {
  if (!subscriptionActive) return 'endedOn';
  return willRenew ? 'renewsOn' : 'activeUntil';
}

/** Pixmill Pro, with Subscribe or Manage. */
export function SubscriptionCard({ account, actions }: SubscriptionCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const expiryText =
    account?.expiresAt && t(`account.${getExpiryKey(account)}`, { date: formatDate(new Date(account.expiresAt)) });

  function manageSubscription(): void {
    if (account?.willRenew === undefined) setIsSheetOpen(true);
    else actions.runAction({ type: 'manage' });
  }

  return (
    <Card>
      <View accessible style={styles.summary}>
        <IconTile icon={Zap} size={44} isAccent />
        <View style={styles.texts}>
          <Text variant="heading">{t('account.proPlan')}</Text>
          <Text variant="label" color="textSecondary">
            {expiryText ?? t('account.proAllowance', { limit: DAILY_LIMITS.subscriber })}
          </Text>
        </View>
      </View>
      {account?.subscriptionActive ? (
        <Button
          label={t('account.manage')}
          variant="secondary"
          size="small"
          isLoading={actions.pendingType === 'manage'}
          onPress={manageSubscription}
        />
      ) : (
        <Button
          label={t('account.subscribe')}
          variant={account ? 'primary' : 'secondary'}
          size="small"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <Sheet title={t('account.manage')} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <Text color="textSecondary">{t('account.manageElsewhere')}</Text>
        <Button label={t('common.done')} variant="secondary" onPress={() => setIsSheetOpen(false)} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
