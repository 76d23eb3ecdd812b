import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FieldLabel } from '@/components/ui/field-label';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';

import { RETENTION_DAYS, type Settings, useSettingsStore } from './settings-store';
import { getExpiredJobIds } from './use-retention-cleanup';

type RetentionDays = Settings['retentionDays'];

export function RetentionCard(): ReactElement {
  const { t } = useTranslation();
  const retentionDays = useSettingsStore((state) => state.retentionDays);
  const [proposal, setProposal] = useState<{ retentionDays: RetentionDays; expiredCount: number }>();
  const [isConfirming, setIsConfirming] = useState(false);

  function changeRetention(nextRetentionDays: RetentionDays): void {
    const expiredCount = getExpiredJobIds(nextRetentionDays).length;
    if (expiredCount === 0) {
      useSettingsStore.setState({ retentionDays: nextRetentionDays });
      return;
    }
    setProposal({ retentionDays: nextRetentionDays, expiredCount });
    setIsConfirming(true);
  }

  return (
    <Card>
      <FieldLabel label={t('settings.retention')} />
      <SegmentedControl<RetentionDays>
        label={t('settings.retention')}
        options={[
          ...RETENTION_DAYS.map((count) => ({ value: count, label: t('settings.days', { count }) })),
          { value: undefined, label: t('settings.forever') },
        ]}
        value={retentionDays}
        onChange={changeRetention}
      />
      {retentionDays !== undefined && (
        <Text variant="label" color="textSecondary">
          {t('settings.retentionDescription')}
        </Text>
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('settings.shortenTitle')}
        description={t('settings.shortenDescription', { count: proposal?.expiredCount ?? 0 })}
        confirmLabel={t('common.delete')}
        onConfirm={() => useSettingsStore.setState({ retentionDays: proposal?.retentionDays })}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
