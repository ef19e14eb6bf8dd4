import { router, useRoute } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatBytes, formatFacts } from '../../model/format';
import { isFinishing, isUnderWay, type UploadJob } from '../../model/upload';
import { useApp } from '../../state/app';
import { FieldNote } from '../../ui/form-field';
import { Icon } from '../../ui/icon';
import { layout } from '../../ui/layout';
import { percentOf, ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { TextButtons } from '../../ui/text-buttons';
import { SPACE } from '../../ui/theme';
import { editPlayerAction } from './remedies';
import { routes } from './routes';

const ICONS = {
  pending: { name: 'time-outline', color: 'muted' },
  uploading: { name: 'arrow-up-circle', color: 'accent' },
  done: { name: 'checkmark-circle', color: 'good' },
  failed: { name: 'alert-circle', color: 'danger' },
} as const;

function progressNoteOf(job: UploadJob): string {
  const size = formatBytes(job.sizeBytes);
  if (job.state === 'pending') return formatFacts('Waiting', size);
  if (job.state === 'done') return formatFacts('Uploaded', size);
  return isFinishing(job) ? 'Finishing…' : `${percentOf(job.progress)}% of ${size}`;
}

/** `playerName` is for a list that holds the jobs of several players. */
export const UploadJobRow = memo(function UploadJobRow({
  job,
  playerName,
}: {
  job: UploadJob;
  playerName?: string;
}): ReactNode {
  const { uploads } = useApp();
  const isOnAssets = useRoute().name.endsWith('/assets');
  const fileName = job.sentAs ?? job.fileName;
  const subject = playerName ? `${fileName} to ${playerName}` : fileName;
  const discard = (): void => uploads.discard(job.id);
  const actions = [
    isUnderWay(job) && !isFinishing(job) && { label: 'Cancel', onPress: discard },
    job.state === 'failed' && { label: 'Retry', onPress: () => uploads.retry(job.id) },
    job.remedy === 'edit-player' && editPlayerAction(job.playerId),
    job.remedy === 'free-space' &&
      !isOnAssets && {
        label: 'Free up space',
        onPress: () => router.navigate(routes.page(job.playerId, 'assets')),
      },
    job.state === 'failed' && { label: 'Discard', onPress: discard },
    job.state === 'done' &&
      job.error !== null && { label: 'Dismiss', onPress: () => uploads.dismiss(job.id) },
  ];

  return (
    <View style={[styles.row, actions.some(Boolean) && styles.withActions]}>
      <Icon {...ICONS[job.state]} />
      <View style={layout.fill}>
        <View style={layout.tightStack}>
          {playerName && <Text variant="heading">{playerName}</Text>}
          <Text variant={playerName ? 'detail' : 'body'} numberOfLines={2}>
            {fileName}
          </Text>
          {job.state === 'uploading' && (
            <ProgressBar label={`Sending ${subject}`} progress={job.progress} />
          )}
          <FieldNote error={job.error ?? undefined} hint={progressNoteOf(job)} />
        </View>
        <TextButtons actions={actions} subject={subject} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.md },
  withActions: { paddingBottom: 0 },
});
