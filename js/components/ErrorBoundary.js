import {Component} from 'react';
import {Translation} from 'react-i18next';
import {RecoveryCard} from './RecoveryCard';

/** Replaces children that threw while rendering with a RecoveryCard. The store is outside it, so no record is lost. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  clearError = () => this.setState({hasError: false});

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Translation>
        {(t) => (
          <RecoveryCard
            title={t('common.screenError.title')}
            message={t('common.screenError.message')}
            onRetry={this.clearError}
            onBack={this.props.onBack}
          />
        )}
      </Translation>
    );
  }
}
