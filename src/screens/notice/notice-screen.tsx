import { type ReactNode, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard, type View } from 'react-native';

import { NOTICE_SIZE_PX, noticeName, noticeProblem, type Orientation } from '../../model/notice';
import { useApp } from '../../state/app';
import { postNotice } from '../../state/uploads/post-notice';
import { Button } from '../../ui/button';
import { type Choice, Choices } from '../../ui/choices';
import { FormField } from '../../ui/form-field';
import { Scroll } from '../../ui/scroll';
import { ConnectionBanner } from '../shared/connection-banner';
import { forPlayer, type RemoteProps } from '../shared/for-player';
import { PlayerScreen } from '../shared/player-screen';
import { Sending } from '../shared/sending';
import { ShowForChoices } from '../shared/show-for-choices';
import { useAction } from '../shared/use-action';
import { useIsUsable } from '../shared/use-is-usable';
import { useLeaveGuard } from '../shared/use-leave-guard';
import { NoticePicture } from './notice-picture';
import { type NoticeStyleName } from './notice-styles';

const EXAMPLE = 'Back in 10 minutes';
const STYLE_NAMES: NoticeStyleName[] = ['Chalk', 'Sunny', 'Alert', 'Paper'];
const STYLES = STYLE_NAMES.map((name) => ({ label: name, value: name }));
const ORIENTATIONS: Choice<Orientation>[] = [
  { label: 'Landscape', value: 'landscape' },
  { label: 'Portrait', value: 'portrait' },
];

export const NoticeScreen = forPlayer(function Notice({ remote }: RemoteProps): ReactNode {
  const app = useApp();
  const { control, formState } = useForm({ mode: 'onChange', defaultValues: { text: '' } });
  const text = useWatch({ control, name: 'text' }).trim();
  const [styleName, setStyleName] = useState<NoticeStyleName>('Chalk');
  const [orientation, setOrientation] = useState<Orientation>('landscape');
  const [showForSec, setShowForSec] = useState<number | null>(null);
  const [jobIds, setJobIds] = useState<string[] | null>(null);
  const canvas = useRef<View>(null);
  const { run, busyWith } = useAction(remote.playerId);
  const isUsable = useIsUsable(remote);
  useLeaveGuard(text !== '' && jobIds === null && busyWith === null);

  async function post(): Promise<void> {
    if (!canvas.current) return;
    Keyboard.dismiss();
    const uri = await app.services.pictures.capture(canvas.current, NOTICE_SIZE_PX[orientation]);
    setJobIds(await postNotice(app, remote.playerId, { uri, name: noticeName(text), showForSec }));
  }

  const picture = (
    <NoticePicture
      ref={canvas}
      text={text || EXAMPLE}
      styleName={styleName}
      orientation={orientation}
    />
  );
  if (jobIds) {
    return (
      <Sending
        remote={remote}
        title="Post a Notice"
        jobIds={jobIds}
        onAbandoned={() => setJobIds(null)}
      >
        {picture}
      </Sending>
    );
  }
  return (
    <PlayerScreen
      remote={remote}
      title="Post a Notice"
      footer={
        <Button
          label="Show on TV"
          icon="play"
          isDisabled={!formState.isValid || !isUsable}
          isBusy={busyWith !== null}
          onPress={() => run('post', post)}
        />
      }
    >
      <Scroll>
        <ConnectionBanner remote={remote} />
        {picture}
        <FormField
          control={control}
          name="text"
          label="Notice"
          placeholder={EXAMPLE}
          validate={noticeProblem}
          isUnfinished={(typed) => typed.trim() === ''}
          multiline
          autoCorrect
          autoCapitalize="sentences"
        />
        <Choices label="Style" choices={STYLES} value={styleName} onChange={setStyleName} />
        <Choices
          label="The TV is"
          choices={ORIENTATIONS}
          value={orientation}
          onChange={setOrientation}
        />
        <ShowForChoices showForSec={showForSec} onChange={setShowForSec} />
      </Scroll>
    </PlayerScreen>
  );
});
