import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
}

/** Says why there is nothing to show. Children are the buttons for the next action. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={96} shape="disc" />
      <AppText role="heading" variant="panelTitle" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textTertiary" style={styles.message}>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

export function NoResultsState({ query }: { query: string }) {
  return (
    <EmptyState
      icon="search-outline"
      title="No matches"
      message={`Nothing matches “${query.trim()}”. Check the spelling or try fewer letters.`}
    />
  );
}

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={message}
    >
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  title: { marginTop: spacing.sm, textAlign: 'center' },
  message: { maxWidth: 290, textAlign: 'center' },
  actions: { gap: spacing.sm, minWidth: 180, marginTop: spacing.md },
});
