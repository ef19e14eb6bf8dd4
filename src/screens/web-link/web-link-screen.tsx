import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSnapshot } from 'valtio';

import { namesOf } from '../../model/asset';
import { freeFileName } from '../../model/file-name';
import { linkFileName, readWebLink, webLinkProblem } from '../../model/web-link';
import { createLinkDraft } from '../../state/library/link-draft';
import { FormField } from '../../ui/form-field';
import { Scroll } from '../../ui/scroll';
import { ConnectionBanner } from '../shared/connection-banner';
import { forPlayer, type RemoteProps } from '../shared/for-player';
import { PlayerScreen } from '../shared/player-screen';
import { SaveButtons } from '../shared/save-buttons';
import { useLeaveGuard } from '../shared/use-leave-guard';

export const WebLinkScreen = forPlayer(function WebLink({ remote }: RemoteProps): ReactNode {
  const { control, formState } = useForm({
    mode: 'onTouched',
    defaultValues: { address: '', name: '' },
  });
  const [address, name] = useWatch({ control, name: ['address', 'name'] });
  const { items } = useSnapshot(remote.assets.state);
  const [draft] = useState(() => createLinkDraft(remote));
  const [openedAt] = useState(() => new Date());
  const liftGuard = useLeaveGuard(formState.isDirty);
  const link = readWebLink(address);
  const fileName = link && linkFileName(name, link, openedAt);

  return (
    <PlayerScreen
      remote={remote}
      title="Add Web Link"
      footer={
        <SaveButtons
          remote={remote}
          save={link && fileName ? () => draft.save(fileName, link.url) : null}
          play={remote.playback.playAsset}
          beforeLeaving={liftGuard}
        />
      }
    >
      <Scroll>
        <ConnectionBanner remote={remote} />
        <FormField
          control={control}
          name="address"
          label="Web address"
          placeholder="example.com/menu"
          keyboardType="url"
          validate={webLinkProblem}
          hint={link ? `The TV will open ${link.url}` : 'The player needs to be able to reach it.'}
        />
        <FormField
          control={control}
          name="name"
          label="Name"
          placeholder="Optional"
          autoCapitalize="sentences"
          hint={fileName ? `Saved as ${freeFileName(fileName, namesOf(items))}` : undefined}
        />
      </Scroll>
    </PlayerScreen>
  );
});
