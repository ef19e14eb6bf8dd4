import { type ReactNode } from 'react';
import { useSnapshot } from 'valtio';

import { formatFacts } from '../../model/format';
import { FieldNote } from '../../ui/form-field';
import { Text } from '../../ui/text';
import { type RemoteProps } from './for-player';
import { useIsUsable } from './use-is-usable';

type Props = RemoteProps & { list: 'assets' | 'playlists'; summary: string };

/** The line above a list. It marks a saved list that could not be refreshed, and says why. */
export function ListSummary({ remote, list, summary }: Props): ReactNode {
  const { error } = useSnapshot(remote[list].state);
  const isUsable = useIsUsable(remote);
  const isStale = !isUsable || error !== null;
  return (
    <>
      <Text variant="caption" color="muted">
        {formatFacts(summary, isStale && 'may be out of date')}
      </Text>
      {isUsable && error !== null && <FieldNote error={error} />}
    </>
  );
}
