import { router } from 'expo-router';
import { type ReactNode } from 'react';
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
import { routes } from './routes';
import { editPlayerAction } from './use-action';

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
export function UploadJobRow({
  job,
  playerName,
}: {
  job: UploadJob;
  playerName?: string;
}): ReactNode {
  const { uploads } = useApp();
  const fileName = job.sentAs ?? job.fileName;
  const subject = playerName ? `${fileName} to ${playerName}` : fileName;
  const discard = (): void => uploads.discard(job.id);
  const actions = [
    isUnderWay(job) && !isFinishing(job) && { label: 'Cancel', onPress: discard },
    job.state === 'failed' && { label: 'Retry', onPress: () => uploads.retry(job.id) },
    job.remedy === 'edit-player' && editPlayerAction(job.playerId),
    job.remedy === 'free-space' && {
      label: 'Free up space',
      onPress: () => router.navigate(routes.page(job.playerId, 'assets')),
    },
    job.error !== null && { label: job.state === 'done' ? 'Dismiss' : 'Discard', onPress: discard },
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
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.md },
  withActions: { paddingBottom: 0 },
});
