import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { EmptyState } from './EmptyState.js';
import { Column } from './Flex.js';

function CrashMessage({ onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column fills style={[styles.screen, { backgroundColor: colors.page }]}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        actionLabel={t('common.crash.action')}
        onAction={onRetry}
      />
    </Column>
  );
}

/** Keeps an error thrown while rendering from closing the app, and mounts `children` anew on request. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashMessage onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}

const styles = StyleSheet.create({
  screen: { justifyContent: 'center' },
});
