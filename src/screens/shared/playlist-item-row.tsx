import { type ReactNode } from 'react';
import { useSnapshot } from 'valtio';

import { TYPE_LABELS } from '../../model/format';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/row';
import { Thumbnail, useAsset } from './asset-picture';
import { type RemoteProps } from './for-player';

type Props = RemoteProps & { fileName: string; trailing: ReactNode };

/** A playlist keeps the name of a deleted file, so its row can be one of a missing asset. */
export function PlaylistItemRow({ remote, fileName, trailing }: Props): ReactNode {
  const asset = useAsset(remote, fileName);
  const { isLoaded, items } = useSnapshot(remote.assets.state);
  const isMissing = isLoaded && !items.includes(asset);
  return (
    <Row
      title={fileName || 'Unnamed item'}
      detail={isMissing ? undefined : TYPE_LABELS[asset.type]}
      leading={<Thumbnail remote={remote} asset={asset} />}
      trailing={trailing}
    >
      {isMissing && <Badge label="Missing" tone="danger" />}
    </Row>
  );
}
