import { DAILY_LIMITS } from '@pixmill/contract/quota';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { AccountActions } from '@/features/account/use-account-actions';
import { isolateText } from '@/i18n/formatters';
import type { Plan } from '@/services/billing-service';
import { SPACING } from '@/theme/tokens';

interface OfferFooterProps {
  actions: AccountActions;
  /** Undefined until the plans have loaded. */
  plan: Plan | undefined;
  isOnSale: boolean;
  isSignedIn: boolean;
  isOnline: boolean;
}

export function OfferFooter({ actions, plan, isOnSale, isSignedIn, isOnline }: OfferFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction, pendingType } = actions;
  const signInProps = {
    label: t('paywall.signInOffer', { limit: DAILY_LIMITS.signed_in }),
    isDisabled: !isOnline,
    isLoading: pendingType === 'signIn',
    onPress: () => runAction({ type: 'signIn' }),
  };

  if (!isOnSale) {
    return isSignedIn ? (
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    ) : (
      <Button {...signInProps} />
    );
  }
  return (
    <View>
      {plan && (
        <Text variant="caption" color="textSecondary" isCentered style={styles.terms}>
          {t(`paywall.terms.${plan.period}`, { price: isolateText(plan.priceText) })}
        </Text>
      )}
      <Button
        label={t(isSignedIn ? 'account.subscribe' : 'paywall.signInAndSubscribe')}
        // A purchase that the server cannot confirm would take the money and raise no limit.
        isDisabled={!isOnline || plan === undefined}
        isLoading={pendingType === 'purchase'}
        onPress={() => plan && runAction({ type: 'purchase', planId: plan.id })}
      />
      <View style={styles.links}>
        <Button
          label={t('account.restore')}
          variant="plain"
          size="small"
          isDisabled={!isOnline}
          isLoading={pendingType === 'restore'}
          onPress={() => runAction({ type: 'restore' })}
          style={styles.link}
        />
        {!isSignedIn && <Button {...signInProps} variant="plain" size="small" style={styles.link} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { paddingBottom: SPACING.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', paddingTop: SPACING.xs },
  link: { maxWidth: '100%', paddingHorizontal: SPACING.md },
});
