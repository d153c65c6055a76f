import { Component } from 'react';
import { useLocale } from '../contexts/locale/LocaleContext';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

function Apology({ onRetry }) {
  const { t } = useLocale();
  return (
    <EmptyState icon="alert-outline" title={t('crash.title')} hint={t('crash.hint')}>
      <Button kind="main" label={t('crash.back')} onPress={onRetry} />
    </EmptyState>
  );
}

/** The store and the timer live outside the screens, so a screen's failure leaves them running. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  retry = () => {
    this.props.onRetry?.();
    this.setState({ hasFailed: false });
  };

  render() {
    return this.state.hasFailed ? <Apology onRetry={this.retry} /> : this.props.children;
  }
}
