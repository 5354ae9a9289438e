import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Empty } from '../components/ui/Empty';
import { useWords } from '../i18n/useWords';
import { usePalette } from '../theme/PaletteContext';

function Crashed({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useWords();
  return (
    <View style={{ flex: 1, justifyContent: 'center', backgroundColor: usePalette().page }}>
      <Empty
        icon="alert-circle-outline"
        message={t('common.crashed')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}

export class CrashBoundary extends Component<PropsWithChildren, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    return this.state.crashed ? (
      <Crashed onRetry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}
