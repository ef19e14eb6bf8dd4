import { type ReactNode } from 'react';
import { View } from 'react-native';
import { useSnapshot } from 'valtio';

import { type UploadJob, wentWell } from '../../model/upload';
import { useApp } from '../../state/app';
import { Group } from '../../ui/group';
import { TextButtons } from '../../ui/text-buttons';
import { type RemoteProps } from './for-player';
import { UploadJobRow } from './upload-job-row';

export function UploadJobList({
  jobs,
  namesPlayers,
}: {
  jobs: readonly UploadJob[];
  namesPlayers?: boolean;
}): ReactNode {
  const { uploads, players } = useApp();
  const failed = jobs.filter((job) => job.state === 'failed');
  const retryAll = {
    label: 'Retry all',
    onPress: () => failed.forEach((job) => uploads.retry(job.id)),
  };
  if (jobs.length === 0) return null;
  return (
    <View>
      <TextButtons actions={[failed.length > 1 && retryAll]} />
      <Group>
        {jobs.map((job) => (
          <UploadJobRow
            key={job.id}
            job={job}
            playerName={namesPlayers ? players.get(job.playerId).name : undefined}
          />
        ))}
      </Group>
    </View>
  );
}

/** What is being sent to this player, and what failed. */
export function OpenUploads({ remote }: RemoteProps): ReactNode {
  const { all } = useSnapshot(useApp().uploads.state);
  return (
    <UploadJobList jobs={all.filter((job) => job.playerId === remote.playerId && !wentWell(job))} />
  );
}
