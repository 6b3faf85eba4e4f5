import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { flow } from '../components/flow';
import { PageMessage } from '../components/PageMessage';
import { useWording } from '../hooks/app';

/** Drafts live below the screens, so a screen that throws takes none with it. */
export class RecoveryBoundary extends Component<{ children: ReactNode }, { hasThrown: boolean }> {
  override state = { hasThrown: false };

  static getDerivedStateFromError() {
    return { hasThrown: true };
  }

  override render(): ReactNode {
    return this.state.hasThrown ? (
      <Recovery onRetry={() => this.setState({ hasThrown: false })} />
    ) : (
      this.props.children
    );
  }
}

function Recovery({ onRetry }: { onRetry(): void }) {
  const { t } = useWording();
  return (
    <View style={[flow.fill, flow.centred]}>
      <PageMessage
        icon={CircleAlert}
        tone="danger"
        title={t('common.screenBroke')}
        hint={t('common.draftsAreSafe')}
        offer={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}
