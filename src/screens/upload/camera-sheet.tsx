import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Shutter, type ViewfinderProps } from '../../services';
import { useApp } from '../../state/app';
import { Banner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { layout } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { askToDiscard } from '../shared/use-leave-guard';

const FLASH_MODES = {
  off: { word: 'Off', icon: 'flash-off', next: 'auto' },
  auto: { word: 'Auto', icon: 'flash-outline', next: 'on' },
  on: { word: 'On', icon: 'flash', next: 'off' },
} as const;

export function CameraSheet({
  onPhoto,
  onClose,
}: {
  onPhoto(uri: string): void;
  onClose(): void;
}): ReactNode {
  const { camera, files, dialogs } = useApp().services;
  const shutter = useRef<Shutter>(null);
  const [facing, setFacing] = useState<ViewfinderProps['facing']>('back');
  const [flash, setFlash] = useState<ViewfinderProps['flash']>('off');
  const [isReady, setIsReady] = useState(false);
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  async function takePhoto(): Promise<void> {
    setIsReady(false);
    setProblem(null);
    try {
      setPhotoUri((await shutter.current?.takePhoto()) ?? null);
    } catch {
      setProblem('The photo could not be taken. Check that the phone has free space.');
    }
    setIsReady(true);
  }

  function dropPhoto(): void {
    if (photoUri) files.removeTemporary(photoUri);
    setPhotoUri(null);
  }

  async function close(): Promise<void> {
    if (photoUri && !(await askToDiscard(dialogs))) return;
    dropPhoto();
    onClose();
  }

  return (
    <Sheet title="Camera" isDark onClose={close}>
      <StatusBar style="light" />
      <View style={layout.fill}>
        <camera.Viewfinder
          ref={shutter}
          facing={facing}
          flash={flash}
          onReady={() => setIsReady(true)}
          onFailure={() => setProblem('The camera could not start. Another app may be using it.')}
        />
        {photoUri && (
          <Image
            accessible
            accessibilityLabel="The photo"
            source={photoUri}
            cachePolicy="none"
            contentFit="contain"
            style={[StyleSheet.absoluteFill, styles.photo]}
          />
        )}
      </View>
      <View style={styles.controls}>
        {problem && <Banner tone="danger" title={problem} />}
        {photoUri ? (
          <ButtonRow>
            <Button label="Retake" kind="secondary" onPress={dropPhoto} />
            <Button label="Use photo" onPress={() => onPhoto(photoUri)} />
          </ButtonRow>
        ) : (
          <View style={[layout.line, layout.spread]}>
            <Touchable
              label={`Flash: ${FLASH_MODES[flash].word}`}
              onPress={() => setFlash(FLASH_MODES[flash].next)}
              style={layout.center}
            >
              <Icon name={FLASH_MODES[flash].icon} color="onGlass" />
              <Text variant="caption" color="onGlass">
                {FLASH_MODES[flash].word}
              </Text>
            </Touchable>
            <IconButton
              label="Shutter"
              icon="camera"
              ground="onGlass"
              color="glass"
              isDisabled={!isReady}
              onPress={takePhoto}
            />
            <IconButton
              label="Flip camera"
              icon="camera-reverse-outline"
              color="onGlass"
              onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
            />
          </View>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { backgroundColor: 'black' },
  controls: { minHeight: 112, justifyContent: 'center', gap: SPACE.md, padding: SPACE.xl },
});
