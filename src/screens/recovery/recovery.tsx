import { type ErrorBoundaryProps, Redirect } from 'expo-router';
import { type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { messageOf } from '../../model/user-error';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { COLUMN, SPACE, useColors } from '../../ui/theme';

type Props = { title: string; message: string; onRetry(): void };

function Recovery({ title, message, onRetry }: Props): ReactNode {
  return (
    <ScrollView
      style={{ backgroundColor: useColors().ground }}
      contentContainerStyle={[COLUMN, styles.content]}
    >
      <EmptyState
        icon="bandage-outline"
        title={title}
        message={`${message} Nothing that you saved has been deleted.`}
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

export function FailedStart({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  return <Recovery title="The app could not start" message={messageOf(error)} onRetry={onRetry} />;
}

export function CrashedScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Recovery
      title="This screen stopped working"
      message="Your TVs keep playing."
      onRetry={() => void retry()}
    />
  );
}

/** For a link that leads nowhere, such as one to a player that was deleted. */
export function BackToPlayers(): ReactNode {
  return <Redirect href="/" />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACE.xl },
});
