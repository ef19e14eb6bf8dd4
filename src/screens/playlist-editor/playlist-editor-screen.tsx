import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { useSnapshot } from 'valtio';

import { type Asset } from '../../model/asset';
import { MAX_PLAYLIST_ROWS } from '../../model/limits';
import { playlistNameProblem } from '../../model/playlist';
import { formFor, type PlaylistForm, rowForAsset } from '../../model/playlist-form';
import { useApp } from '../../state/app';
import { createPlaylistDraft } from '../../state/library/playlist-draft';
import { Button } from '../../ui/button';
import { FieldNote, FormField } from '../../ui/form-field';
import { GroupSlot } from '../../ui/group';
import { KeyboardScrollView } from '../../ui/scroll';
import { SPACE } from '../../ui/theme';
import { ConnectionBanner } from '../shared/connection-banner';
import { forPlayer, type RemoteProps } from '../shared/for-player';
import { PlayerScreen } from '../shared/player-screen';
import { AssetPicker } from './asset-picker';
import { EditorFooter } from './editor-footer';
import { DRAG_DELAY_MS, EditorRow } from './editor-row';

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardScrollView {...props} />;
}

export const PlaylistEditorScreen = forPlayer(function PlaylistEditor({
  remote,
}: RemoteProps): ReactNode {
  const { playlists, assets } = remote;
  const { name } = useLocalSearchParams<{ name?: string }>();
  const { dialogs } = useApp().services;
  const [opened] = useState(
    () => playlists.state.items.find((playlist) => playlist.name === name) ?? null,
  );
  const [draft] = useState(() => createPlaylistDraft(remote, dialogs, opened));
  const [initial] = useState(() => formFor(opened, assets.state.items));
  const { control } = useForm<PlaylistForm>({ mode: 'all', defaultValues: initial });
  const { fields, append, move, remove } = useFieldArray({ control, name: 'rows' });
  const [isPicking, setIsPicking] = useState(false);
  // A drag that waits for the handle's long press does not compete with the swipe back.
  const [dragGesture] = useState(() => Gesture.Pan().activateAfterLongPress(DRAG_DELAY_MS + 20));
  // The player has no call to rename a playlist.
  const isNameFixed = useSnapshot(draft.state).name !== null;

  function validateName(typed: string): string | undefined {
    if (isNameFixed) return undefined;
    return playlistNameProblem(
      typed,
      playlists.state.items.filter((playlist) => !draft.owns(playlist)),
    );
  }

  function addAssets(picked: Asset[]): void {
    append(picked.map(rowForAsset), { shouldFocus: false });
    setIsPicking(false);
  }

  return (
    <PlayerScreen
      remote={remote}
      title={opened ? 'Edit Playlist' : 'New Playlist'}
      footer={
        <EditorFooter
          remote={remote}
          control={control}
          draft={draft}
          initial={initial}
          validateName={validateName}
        />
      }
    >
      <ReorderableList
        data={fields}
        keyExtractor={(field) => field.id}
        onReorder={({ from, to }) => move(from, to)}
        renderScrollComponent={renderScrollView}
        contentContainerStyle={styles.content}
        panGesture={dragGesture}
        windowSize={5}
        ListHeaderComponent={
          <View style={styles.header}>
            <ConnectionBanner remote={remote} />
            <FormField
              control={control}
              name="name"
              label="Playlist name"
              autoCapitalize="sentences"
              readOnly={isNameFixed}
              validate={validateName}
            />
            <Button
              label="Add assets"
              icon="add"
              kind="secondary"
              onPress={() => setIsPicking(true)}
            />
            {fields.length === 0 && <FieldNote hint="A playlist needs at least one item." />}
          </View>
        }
        renderItem={({ item, index }) => (
          <GroupSlot isFirst={index === 0} isLast={index === fields.length - 1}>
            <EditorRow
              remote={remote}
              control={control}
              row={item}
              index={index}
              isLast={index === fields.length - 1}
              onMove={move}
              onRemove={remove}
            />
          </GroupSlot>
        )}
      />
      {isPicking && (
        <AssetPicker
          remote={remote}
          room={MAX_PLAYLIST_ROWS - fields.length}
          onAdd={addAssets}
          onClose={() => setIsPicking(false)}
        />
      )}
    </PlayerScreen>
  );
});

const styles = StyleSheet.create({
  content: { padding: SPACE.lg },
  header: { gap: SPACE.md, paddingBottom: SPACE.lg },
});
