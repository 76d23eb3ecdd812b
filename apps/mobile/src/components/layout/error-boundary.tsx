import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { Component, type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconTile } from '@/components/ui/icon-tile';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useServices } from '@/services/services-context';

import { Backdrop } from './backdrop';
import { TabScreen } from './tab-screen';

function ErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  useAnnouncement(t('errors.INTERNAL'));
  // The splash screen is still visible if the first render threw.
  useEffect(() => device.hideSplashScreen(), [device]);
  return (
    <TabScreen backdrop={<Backdrop />}>
      <EmptyState
        artwork={<IconTile icon={CircleAlert} size={72} isAccent />}
        title={t('result.failedTitle')}
        description={t('errors.INTERNAL')}
      >
        <Button label={t('common.retry')} icon={RotateCw} onPress={onRetry} />
      </EmptyState>
    </TabScreen>
  );
}

/** Replaces `children` after an error in a render or an effect, which would end a release build. Retry remounts them. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
