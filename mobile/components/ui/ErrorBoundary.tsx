import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { useT } from '../../hooks/useWords';
import { Button } from './Button';
import { Empty } from './States';

function Crashed({ onRetry }: { onRetry(): void }): ReactNode {
  const t = useT();
  return (
    <View role="alert" className="flex-1 justify-center bg-page">
      <Empty
        icon="alert-circle-outline"
        title={t('common.crashTitle')}
        hint={t('common.crashBody')}>
        <Button label={t('common.tryAgain')} onPress={onRetry} />
      </Empty>
    </View>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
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
