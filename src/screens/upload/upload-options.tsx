import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useSnapshot } from 'valtio';

import { type Player } from '../../model/player';
import { type UploadDraft } from '../../model/upload';
import { useApp } from '../../state/app';
import { type UploadOrder } from '../../state/uploads/uploads';
import { FieldNote } from '../../ui/form-field';
import { Group } from '../../ui/group';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CheckRow, SwitchRow } from '../../ui/toggle-rows';
import { statusOf } from '../shared/connection-status';
import { ShowForChoices } from '../shared/show-for-choices';

export type Options = Omit<UploadOrder, 'drafts'>;

type Props = { drafts: readonly UploadDraft[]; options: Options; onChange(options: Options): void };

export function UploadOptions({ drafts, options, onChange }: Props): ReactNode {
  const { all } = useSnapshot(useApp().players.state);
  const { playerIds, playAfter, showForSec } = options;

  function setTarget(id: string, isOn: boolean): void {
    onChange({
      ...options,
      playerIds: isOn ? [...playerIds, id] : playerIds.filter((each) => each !== id),
    });
  }

  return (
    <>
      <Group>
        <SwitchRow
          title="Play on TV after upload"
          detail={drafts.length > 1 ? 'The last file is played.' : undefined}
          isOn={playAfter}
          onChange={(isOn) => onChange({ ...options, playAfter: isOn })}
        />
      </Group>
      {playAfter && drafts.at(-1)?.kind === 'photo' && (
        <ShowForChoices
          showForSec={showForSec}
          onChange={(seconds) => onChange({ ...options, showForSec: seconds })}
        />
      )}
      {all.length > 1 && (
        <View style={layout.stack}>
          <Text role="heading" variant="label">
            Send to
          </Text>
          <Group>
            {all.map((player) => (
              <Target
                key={player.id}
                player={player}
                isOn={playerIds.includes(player.id)}
                onChange={(isOn) => setTarget(player.id, isOn)}
              />
            ))}
          </Group>
          {playerIds.length === 0 && <FieldNote error="Choose at least one player" />}
        </View>
      )}
    </>
  );
}

function Target({
  player,
  isOn,
  onChange,
}: {
  player: Player;
  isOn: boolean;
  onChange(isOn: boolean): void;
}): ReactNode {
  const { connection } = useApp().remotes.basic(player.id);
  useEffect(() => connection.watch(), [connection]);
  const { word } = statusOf(useSnapshot(connection.health));
  return <CheckRow title={player.name} detail={word} isOn={isOn} onChange={onChange} />;
}
