import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockingScreen } from './BlockingScreen';

function RecoveryScreen({ onRestart }: { onRestart: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <BlockingScreen
      icon="restart-alert"
      tone="warning"
      title={t('status.renderError.title')}
      text={t('status.renderError.text')}
      action={{ label: t('status.renderError.restart'), onPress: onRestart }}
    />
  );
}

/** Replaces `children` with a recovery screen after a render error. The store lies outside it and keeps its state. */
export class RenderErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
