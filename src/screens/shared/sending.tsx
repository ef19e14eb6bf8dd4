import { router, useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useSnapshot } from 'valtio';

import { isUnderWay, wentWell } from '../../model/upload';
import { useApp } from '../../state/app';
import { Button } from '../../ui/button';
import { Scroll } from '../../ui/scroll';
import { Text } from '../../ui/text';
import { ConnectionBanner } from './connection-banner';
import { type RemoteProps } from './for-player';
import { UploadJobList } from './open-uploads';
import { PlayerScreen } from './player-screen';
import { routes } from './routes';

type Props = PropsWithChildren<
  RemoteProps & {
    title: string;
    jobIds: readonly string[];
    /** Every job was cancelled or discarded, so the form comes back. */
    onAbandoned(): void;
  }
>;

/** Follows the jobs that a screen has started, under their preview, and moves on when they succeed. */
export function Sending({ remote, title, jobIds, onAbandoned, children }: Props): ReactNode {
  const { playerId } = remote;
  const jobs = useSnapshot(useApp().uploads.state).all.filter((job) => jobIds.includes(job.id));
  const { onTv } = useSnapshot(remote.playback.state);
  const isFocused = useIsFocused();
  const isAbandoned = jobs.length === 0;
  // With other players, the screen stays, to show the result for each.
  const hasOtherPlayers = jobs.some((job) => job.playerId !== playerId);
  const shouldMoveOn = isFocused && !isAbandoned && !hasOtherPlayers && jobs.every(wentWell);
  const isPlaying = jobs.some((job) => job.sentAs === onTv.file);

  useEffect(() => {
    if (isAbandoned) onAbandoned();
  }, [isAbandoned, onAbandoned]);

  useEffect(() => {
    if (!shouldMoveOn) return;
    if (isPlaying) router.replace(routes.page(playerId, 'now-playing'));
    else router.dismissTo(routes.page(playerId, 'assets'));
  }, [shouldMoveOn, isPlaying, playerId]);

  const isSending = jobs.some(isUnderWay);
  return (
    <PlayerScreen
      remote={remote}
      title={title}
      footer={
        <Button label="Done" kind={isSending ? 'secondary' : 'primary'} onPress={router.back} />
      }
    >
      <Scroll>
        <ConnectionBanner remote={remote} />
        {children}
        <UploadJobList jobs={jobs} namesPlayers={hasOtherPlayers} />
        {isSending && (
          <Text variant="caption" color="muted">
            Sending goes on if you leave this screen. Keep the app open until it is done.
          </Text>
        )}
      </Scroll>
    </PlayerScreen>
  );
}
