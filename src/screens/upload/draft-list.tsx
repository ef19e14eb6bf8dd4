import { Image } from 'expo-image';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { namesOf } from '../../model/asset';
import { formatBytes, formatClock, formatFacts } from '../../model/format';
import { finalNamesOf, reservedNames, type UploadDraft } from '../../model/upload';
import { useApp } from '../../state/app';
import { FieldNote } from '../../ui/form-field';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Input } from '../../ui/input';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/theme';
import { TvFrame } from '../../ui/tv-frame';
import { TYPE_ICONS } from '../shared/asset-picture';
import { type RemoteProps } from '../shared/for-player';

type Drafts = { drafts: readonly UploadDraft[] };

/** The last file, which is the one that gets played, as it will look on the TV. */
export function DraftPreview({ drafts }: Drafts): ReactNode {
  const last = drafts.at(-1);
  if (last?.kind !== 'photo') return <TvFrame icon={TYPE_ICONS.video} />;
  return (
    <TvFrame>
      <Image
        source={last.uri}
        cachePolicy="none"
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    </TvFrame>
  );
}

type Props = RemoteProps &
  Drafts & { onRename(uri: string, name: string): void; onRemove(uri: string): void };

export function DraftList({ remote, drafts, onRename, onRemove }: Props): ReactNode {
  const listed = namesOf(useSnapshot(remote.assets.state).items);
  const reserved = reservedNames(useSnapshot(useApp().uploads.state).all, remote.playerId);
  const finalNames = finalNamesOf(drafts, [...listed, ...reserved]);
  const isSeveral = drafts.length > 1;

  return (
    <View style={layout.stack}>
      <Text aria-hidden variant="label">
        {isSeveral ? 'File names' : 'File name'}
      </Text>
      {drafts.map((draft, index) => (
        <View key={draft.uri} style={layout.tightStack}>
          <Input
            label={isSeveral ? `File name ${index + 1}` : 'File name'}
            placeholder="Optional"
            value={draft.name}
            onChangeText={(name) => onRename(draft.uri, name)}
            leading={isSeveral && <DraftThumbnail draft={draft} />}
            trailing={
              <IconButton
                label={`Remove ${finalNames[index]}`}
                icon="trash-outline"
                color="muted"
                onPress={() => onRemove(draft.uri)}
              />
            }
          />
          <FieldNote
            hint={formatFacts(
              `Saved as ${finalNames[index]}`,
              formatBytes(draft.sizeBytes),
              draft.durationSec !== null && formatClock(draft.durationSec),
            )}
          />
        </View>
      ))}
    </View>
  );
}

function DraftThumbnail({ draft }: { draft: UploadDraft }): ReactNode {
  if (draft.kind !== 'photo') return <Icon name={TYPE_ICONS.video} color="muted" size={36} />;
  return <Image source={draft.uri} cachePolicy="none" style={styles.thumbnail} />;
}

const styles = StyleSheet.create({ thumbnail: { width: 36, height: 36, borderRadius: RADIUS.sm } });
