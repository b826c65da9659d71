import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { CenteredPage } from './CenteredPage';
import { EmptyState } from './EmptyState';

/** Reports a render error to `onError`, and offers to mount `children` again. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashPage onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}

function CrashPage({ onRetry }) {
  const { t } = useTranslation();
  return (
    <CenteredPage>
      <EmptyState
        icon="error-outline"
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      </EmptyState>
    </CenteredPage>
  );
}
