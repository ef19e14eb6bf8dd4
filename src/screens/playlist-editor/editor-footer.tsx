import isEqual from 'fast-deep-equal';
import { type ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { formatPlaylistFacts } from '../../model/format';
import { durationOf, type PlaylistForm, readRows } from '../../model/playlist-form';
import { type Problem, tidy } from '../../model/text';
import { type PlaylistDraft } from '../../state/library/playlist-draft';
import { Text } from '../../ui/text';
import { type RemoteProps } from '../shared/for-player';
import { SaveButtons } from '../shared/save-buttons';
import { useLeaveGuard } from '../shared/use-leave-guard';

/** Given a new array, `useWatch` subscribes afresh, and copies every row to do so. */
const WATCHED_FIELDS = ['name', 'rows'] as const;

type Props = RemoteProps & {
  control: Control<PlaylistForm>;
  draft: PlaylistDraft;
  initial: PlaylistForm;
  validateName(typed: string): Problem;
};

/** The running total and the two buttons. Only this part follows every keystroke. */
export function EditorFooter({ remote, control, draft, initial, validateName }: Props): ReactNode {
  const [name, rows] = useWatch({ control, name: WATCHED_FIELDS });
  const liftGuard = useLeaveGuard(!isEqual({ name, rows }, initial));
  const durations = rows.map(durationOf);
  const totalSec = durations.reduce<number>((total, seconds) => total + (seconds ?? 0), 0);
  // The row with the error may be scrolled out of sight.
  const unfinishedPlace = durations.indexOf(null) + 1;
  const canSave = rows.length > 0 && unfinishedPlace === 0 && !validateName(name);

  return (
    <>
      {unfinishedPlace > 0 ? (
        <Text variant="label" color="danger" isCentered>
          Item {unfinishedPlace} needs a duration
        </Text>
      ) : (
        <Text variant="label" color="muted" isCentered>
          Total: {formatPlaylistFacts(rows.length, totalSec)}
        </Text>
      )}
      <SaveButtons
        remote={remote}
        save={canSave ? () => draft.save(tidy(name), readRows(rows)) : null}
        play={remote.playback.playPlaylist}
        beforeLeaving={liftGuard}
      />
    </>
  );
}
