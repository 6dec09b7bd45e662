import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {RuntimeContext} from '../context/RuntimeContext';
import {useThemedStyles} from '../hooks/useThemedStyles';
import FailureState from './FailureState';

const CrashScreen = ({onRetry}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <SafeAreaView style={styles.screen}>
      <FailureState text={t('errors.crash')} onRetry={onRetry} />
    </SafeAreaView>
  );
};

/** Must be inside the NavigationContainer: its screen uses navigation hooks. */
class ErrorBoundary extends Component {
  static contextType = RuntimeContext;

  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error) {
    const {crashReporter, splashScreen} = this.context.adapters;
    crashReporter.recordError(error);
    // The first screen may be the one that failed.
    splashScreen.hide();
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}

const createStyles = colors =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.background},
  });

export default ErrorBoundary;
