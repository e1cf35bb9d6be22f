import { Component } from 'react';
import { EmptyState } from '../components/ui/index.js';
import { i18n } from '../i18n/index.js';

/** Offers a fresh start when a screen throws. The store lies outside it, so nothing waiting is lost. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={i18n.t('errors:unknown')}
        action={{
          label: i18n.t('crash.restart'),
          onPress: () => this.setState({ hasCrashed: false }),
        }}
      />
    );
  }
}
