import { memo, type ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { formatDuration } from '../../model/format';
import {
  durationProblem,
  mayBeCut,
  type PlaylistForm,
  type PlaylistRow,
} from '../../model/playlist-form';
import { FieldNote } from '../../ui/form-field';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Input } from '../../ui/input';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { type RemoteProps } from '../shared/for-player';
import { PlaylistItemRow } from '../shared/playlist-item-row';

export const DRAG_DELAY_MS = 120;
const DURATION_FIELD_WIDTH = 104;

type Props = RemoteProps & {
  control: Control<PlaylistForm>;
  row: PlaylistRow;
  index: number;
  isLast: boolean;
  onMove(from: number, to: number): void;
  onRemove(index: number): void;
};

export const EditorRow = memo(function EditorRow(props: Props): ReactNode {
  const { remote, control, row, index, isLast, onMove, onRemove } = props;
  const { value: duration, onChange } = useController({
    control,
    name: `rows.${index}.duration`,
  }).field;
  const startDrag = useReorderableDrag();
  const { fontScale } = useWindowDimensions();
  const typed = { ...row, duration };
  // The same file can stand in several rows, so labels name the place too.
  const subject = `item ${index + 1}, ${row.fileName}`;

  return (
    <View>
      <PlaylistItemRow
        remote={remote}
        fileName={row.fileName}
        trailing={
          <Touchable
            aria-hidden
            label={`Drag ${subject}`}
            delayLongPress={DRAG_DELAY_MS}
            onLongPress={startDrag}
            style={layout.center}
          >
            <Icon name="reorder-three" color="muted" size={28} />
          </Touchable>
        }
      />
      <View style={[layout.tightStack, styles.controls]}>
        <View style={[layout.wrappingLine, layout.spread]}>
          <View style={{ width: DURATION_FIELD_WIDTH * fontScale }}>
            <Input
              label={`Seconds for ${subject}`}
              keyboardType="number-pad"
              selectTextOnFocus
              value={duration}
              onChangeText={onChange}
              border={durationProblem(typed) ? 'danger' : 'outline'}
              trailing={
                <Text aria-hidden color="muted" style={styles.unit}>
                  s
                </Text>
              }
            />
          </View>
          <View style={styles.buttons}>
            <IconButton
              label={`Move up ${subject}`}
              icon="arrow-up"
              isDisabled={index === 0}
              onPress={() => onMove(index, index - 1)}
            />
            <IconButton
              label={`Move down ${subject}`}
              icon="arrow-down"
              isDisabled={isLast}
              onPress={() => onMove(index, index + 1)}
            />
            <IconButton
              label={`Remove ${subject}`}
              icon="remove-circle-outline"
              color="danger"
              onPress={() => onRemove(index)}
            />
          </View>
        </View>
        <FieldNote
          error={durationProblem(typed)}
          hint={
            row.videoSec && mayBeCut(typed)
              ? `This video runs ${formatDuration(row.videoSec)}, so it may be cut.`
              : undefined
          }
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  unit: { paddingEnd: SPACE.md },
  buttons: { flexDirection: 'row' },
});
