import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { typeOf } from '../../model/asset';
import { formatFacts, TYPE_LABELS } from '../../model/format';
import { headlineOf, MODE_LABELS, type OnTv } from '../../model/on-tv';
import { type Mode } from '../../model/status';
import { Badge } from '../../ui/badge';
import { type IconName } from '../../ui/icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { TvFrame } from '../../ui/tv-frame';
import { AssetPicture, TYPE_ICONS, useAsset } from './asset-picture';
import { type RemoteProps } from './for-player';

const ACTIVITY_ICONS: Record<OnTv['activity'], IconName> = {
  unknown: 'tv-outline',
  playing: 'albums-outline',
  returning: 'hourglass-outline',
  'no-playlist': 'moon-outline',
  'tv-off': 'power-outline',
};

function detailOf({ activity, playlist, file }: OnTv): string {
  if (activity === 'returning') return 'The schedule can take half a minute to come back.';
  if (activity === 'unknown') return 'Waiting for the player to answer.';
  const type = file && TYPE_LABELS[typeOf(file)];
  return playlist ? formatFacts('Playlist', file, type) : formatFacts(type);
}

export function ModeBadge({ mode }: { mode: Mode }): ReactNode {
  return <Badge label={MODE_LABELS[mode]} tone={mode === 'manual' ? 'caution' : 'good'} />;
}

/** What is on the TV: its picture, the mode and its name. */
export function OnTvCard({ remote, onTv }: RemoteProps & { onTv: OnTv }): ReactNode {
  const asset = useAsset(remote, onTv.file ?? '');
  const detail = detailOf(onTv);
  return (
    <View style={styles.card}>
      <TvFrame icon={onTv.file ? TYPE_ICONS[asset.type] : ACTIVITY_ICONS[onTv.activity]}>
        <AssetPicture remote={remote} asset={asset} size="large" />
      </TvFrame>
      <View style={layout.tightStack}>
        <View style={[layout.wrappingLine, layout.spread]}>
          <Text variant="title" numberOfLines={3} style={layout.shrink}>
            {headlineOf(onTv)}
          </Text>
          <View>{onTv.activity !== 'unknown' && <ModeBadge mode={onTv.mode} />}</View>
        </View>
        {detail ? (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.md } });
