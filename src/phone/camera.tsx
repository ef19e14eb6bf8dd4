import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { type Camera, type ViewfinderProps } from '../services';

function Viewfinder({ ref, facing, flash, onReady, onFailure }: ViewfinderProps): ReactNode {
  const view = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await view.current?.takePictureAsync({ quality: 1 });
      if (!photo) throw new Error('The camera is not running');
      return photo.uri;
    },
  }));

  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      facing={facing}
      flash={flash}
      // The app is upright, but a photo for a TV is taken with the phone on its side.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onFailure}
    />
  );
}

export const camera: Camera = {
  Viewfinder,
  permission: {
    isGranted: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
    request: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  },
};
