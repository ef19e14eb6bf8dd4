import { router, useFocusEffect } from 'expo-router';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { formatAddress } from '../../model/address';
import { formatFacts, formatMoment } from '../../model/format';
import { headlineOf, spokenSummaryOf } from '../../model/on-tv';
import { type Player } from '../../model/player';
import { useApp } from '../../state/app';
import { type HealthState, isUsable } from '../../state/connection/health';
import { deletePlayer } from '../../state/player-actions';
import { IconTile } from '../../ui/icon-tile';
import { layout } from '../../ui/layout';
import { PressableRow } from '../../ui/row';
import { SwipeRow } from '../../ui/swipe-row';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { useMenu } from '../../ui/use-menu';
import { WithMenu } from '../../ui/with-menu';
import { ConnectionStatus, statusOf } from '../shared/connection-status';
import { ModeBadge } from '../shared/on-tv-card';
import { routes } from '../shared/routes';
import { useAction } from '../shared/use-action';

function lastReached(health: HealthState): string {
  // Not reading the time while online is what keeps each poll from redrawing the row.
  if (health.reachability === 'online') return 'Reached just now';
  return health.lastSeenAt
    ? `Last reached ${formatMoment(health.lastSeenAt, Date.now())}`
    : 'Never reached';
}

export const PlayerRow = memo(function PlayerRow({
  id,
  name,
  host,
  port,
}: Pick<Player, 'id' | 'name' | 'host' | 'port'>): ReactNode {
  const app = useApp();
  const [{ connection, playback }] = useState(() => app.remotes.basic(id));
  const health = useSnapshot(connection.health);
  const { onTv } = useSnapshot(playback.state);
  const openMenu = useMenu();
  const { run } = useAction();
  useFocusEffect(connection.watch);

  const address = formatAddress({ host, port });
  const status = statusOf(health);
  const showsTv = onTv.mode === 'manual' || (isUsable(health) && onTv.activity !== 'unknown');
  const actions = [
    { label: 'Edit', onPress: () => router.navigate(routes.page(id, 'edit')) },
    {
      label: 'Delete',
      isDestructive: true,
      onPress: () => run('delete', () => deletePlayer(app, id)),
    },
  ];

  return (
    <SwipeRow actions={actions}>
      <WithMenu subject={name} onOpen={() => openMenu(name, actions)}>
        <PressableRow
          title={name}
          detail={address}
          spokenDetail={formatFacts(
            status.word,
            showsTv && spokenSummaryOf(onTv),
            lastReached(health),
            address,
          )}
          leading={<IconTile icon="tv-outline" />}
          onPress={() => router.navigate(routes.home(id))}
        >
          <ConnectionStatus status={status} detail={lastReached(health)} />
          {showsTv && (
            <View style={[layout.line, styles.onTv]}>
              <ModeBadge mode={onTv.mode} />
              <Text variant="detail" numberOfLines={1} style={layout.shrink}>
                {headlineOf(onTv)}
              </Text>
            </View>
          )}
        </PressableRow>
      </WithMenu>
    </SwipeRow>
  );
});

const styles = StyleSheet.create({ onTv: { paddingTop: SPACE.xs } });
