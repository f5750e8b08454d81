import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/lib/i18n';

interface ErrorBoundaryProps {
  children: ReactNode;
  /** Called before `children` mount again. */
  onReset: () => void;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  reset = (): void => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <View role="alert" className="flex-1 bg-background">
        <EmptyState
          icon="bandage-outline"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.crash.restart'), onPress: this.reset }}
        />
      </View>
    );
  }
}
