import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import FailureState from '../../components/FailureState';
import StackScreen from '../../components/StackScreen';
import {RuntimeContext} from '../../context/RuntimeContext';

const CrashScreen = ({hasBackButton, onRetry}) => {
  const {t} = useTranslation();
  const content = <FailureState text={t('errors.crash')} onRetry={onRetry} />;
  return hasBackButton ? <StackScreen>{content}</StackScreen> : content;
};

/** Replaces one screen that failed to render, and leaves the others usable. */
class ErrorBoundary extends Component {
  static contextType = RuntimeContext;

  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error) {
    this.context.adapters.crashReporter.recordError(error);
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen
        hasBackButton={this.props.hasBackButton}
        onRetry={() => this.setState({hasError: false})}
      />
    ) : (
      this.props.children
    );
  }
}

/** The `screenLayout` of a navigator. */
export const renderInErrorBoundary = ({children}) => (
  <ErrorBoundary>{children}</ErrorBoundary>
);

export default ErrorBoundary;
