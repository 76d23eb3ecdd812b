import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { useTheme } from '@/theme/theme';

import type { AccountActions } from './use-account-actions';

interface AccountMenuProps {
  actions: AccountActions;
  isSubscriber: boolean;
}

export function AccountMenu({ actions: { runAction, pendingType }, isSubscriber }: AccountMenuProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isConfirming, setIsConfirming] = useState(false);
  const spinner = <ActivityIndicator aria-hidden color={colors.textSecondary} />;
  const deleteParagraphs = [
    t('account.deleteDescription'),
    ...(isSubscriber ? [t('account.deleteSubscriberNote')] : []),
  ];
  return (
    <Card isList>
      <ListRow
        title={t('account.restore')}
        aria-busy={pendingType === 'restore'}
        accessory={pendingType === 'restore' ? spinner : null}
        onPress={() => runAction({ type: 'restore' })}
      />
      <Divider />
      <ListRow title={t('account.signOut')} accessory={null} onPress={() => runAction({ type: 'signOut' })} />
      <Divider />
      <ListRow
        title={t('account.delete')}
        isDestructive
        aria-busy={pendingType === 'delete'}
        accessory={pendingType === 'delete' ? spinner : null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title={t('account.deleteTitle')}
        description={deleteParagraphs.join('\n\n')}
        confirmLabel={t('account.delete')}
        isOpen={isConfirming}
        onConfirm={() => runAction({ type: 'delete' })}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
