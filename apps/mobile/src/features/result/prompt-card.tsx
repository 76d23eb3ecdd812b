import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Job } from '@/features/jobs/job';
import { SPACING } from '@/theme/tokens';

import { useFileReuse } from './use-file-reuse';

/** The prompt of an AI result, with the way back to its form. */
export function PromptCard({ job, prompt }: { job: Job; prompt: string }): ReactElement {
  const { t } = useTranslation();
  const { reopenTool } = useFileReuse();
  return (
    <Card style={styles.card}>
      <Text variant="label" numberOfLines={3} style={styles.prompt}>
        {prompt}
      </Text>
      <Button
        label={t('result.tryAgain')}
        icon={RotateCw}
        variant="secondary"
        size="small"
        onPress={() => void reopenTool(job)}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: SPACING.md },
  prompt: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  button: { maxWidth: '100%' },
});
