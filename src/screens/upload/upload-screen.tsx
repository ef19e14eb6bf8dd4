import { type ReactNode, useState } from 'react';

import { formatBytes } from '../../model/format';
import { MAX_FILES_IN_PICK, MAX_UPLOAD_BYTES } from '../../model/limits';
import { useApp } from '../../state/app';
import { Banner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Scroll } from '../../ui/scroll';
import { ConnectionBanner } from '../shared/connection-banner';
import { forPlayer, type RemoteProps } from '../shared/for-player';
import { PlayerScreen } from '../shared/player-screen';
import { Sending } from '../shared/sending';
import { useAction } from '../shared/use-action';
import { useIsUsable } from '../shared/use-is-usable';
import { useLeaveGuard } from '../shared/use-leave-guard';
import { useRefreshOnOpen } from '../shared/use-refresh-on-open';
import { CameraSheet } from './camera-sheet';
import { DraftList, DraftPreview } from './draft-list';
import { PermissionBanner, usePermission } from './permission';
import { type Options, UploadOptions } from './upload-options';
import { useDrafts } from './use-drafts';

export const UploadScreen = forPlayer(function Upload({ remote }: RemoteProps): ReactNode {
  const { services, uploads } = useApp();
  const { drafts, refusals, add, rename, remove } = useDrafts();
  const [options, setOptions] = useState<Options>({
    playerIds: [remote.playerId],
    playAfter: true,
    showForSec: null,
  });
  const [jobIds, setJobIds] = useState<string[] | null>(null);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const cameraAccess = usePermission(services.camera.permission);
  const galleryAccess = usePermission(services.gallery.permission);
  const { run, busyWith } = useAction(remote.playerId);
  const isUsable = useIsUsable(remote);
  const hasDrafts = drafts.length > 0;
  useRefreshOnOpen(remote, remote.assets);
  useLeaveGuard(hasDrafts && jobIds === null && busyWith !== 'upload');

  async function openCamera(): Promise<void> {
    setIsCameraOpen(await cameraAccess.request());
  }

  async function addPhoto(uri: string): Promise<void> {
    setIsCameraOpen(false);
    await add([{ uri, isVideo: false, name: null, mime: null, durationSec: null }]);
  }

  async function pickFromGallery(): Promise<void> {
    if (await galleryAccess.request()) await add(await services.gallery.pick(MAX_FILES_IN_PICK));
  }

  async function upload(): Promise<void> {
    setJobIds(await uploads.start({ drafts, ...options }));
  }

  if (jobIds) {
    return (
      <Sending remote={remote} title="Upload" jobIds={jobIds} onAbandoned={() => setJobIds(null)}>
        <DraftPreview drafts={drafts} />
      </Sending>
    );
  }

  const canSend = options.playerIds.some((id) => id !== remote.playerId || isUsable);
  const sources = (
    <ButtonRow>
      <Button
        label="Choose from gallery"
        icon="images"
        kind="secondary"
        isBusy={busyWith === 'gallery'}
        onPress={() => run('gallery', pickFromGallery)}
      />
      <Button
        label="Take photo"
        icon="camera"
        kind={hasDrafts ? 'secondary' : 'primary'}
        isBusy={busyWith === 'camera'}
        onPress={() => run('camera', openCamera)}
      />
    </ButtonRow>
  );
  const uploadButton = (
    <Button
      label="Upload"
      icon="arrow-up"
      isDisabled={!canSend || busyWith !== null}
      isBusy={busyWith === 'upload'}
      onPress={() => run('upload', upload)}
    />
  );

  return (
    <PlayerScreen remote={remote} title="Upload" footer={hasDrafts ? uploadButton : sources}>
      <Scroll>
        <ConnectionBanner remote={remote} />
        {refusals.length > 0 && (
          <Banner tone="danger" title="Not added" message={refusals.join('\n')} />
        )}
        {hasDrafts ? (
          <>
            <DraftPreview drafts={drafts} />
            <DraftList remote={remote} drafts={drafts} onRename={rename} onRemove={remove} />
            <UploadOptions drafts={drafts} options={options} onChange={setOptions} />
          </>
        ) : (
          <EmptyState
            icon="camera-outline"
            title="Put it on the TV"
            message={`Take a photo, or choose photos and videos of up to ${formatBytes(MAX_UPLOAD_BYTES)}.`}
          />
        )}
        {cameraAccess.isRefused && <PermissionBanner source="camera" />}
        {galleryAccess.isRefused && <PermissionBanner source="gallery" />}
        {hasDrafts && sources}
      </Scroll>
      {isCameraOpen && (
        <CameraSheet
          onClose={() => setIsCameraOpen(false)}
          onPhoto={(uri) => run('camera', () => addPhoto(uri))}
        />
      )}
    </PlayerScreen>
  );
});
