import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';

import { camera } from '../../src/phone/camera';

function openViewfinder(photo) {
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(photo);
  const shutter = createRef();
  render(<camera.Viewfinder ref={shutter} facing="back" flash="off" />);
  return shutter.current;
}

afterEach(() => screen.unmount());

test('the shutter answers the photo’s URI', async () => {
  const shutter = openViewfinder({ uri: 'file:///cache/Camera/a.jpg' });

  expect(await shutter.takePhoto()).toBe('file:///cache/Camera/a.jpg');
});

test('the shutter fails when the camera gives no photo', async () => {
  const shutter = openViewfinder(undefined);

  await expect(shutter.takePhoto()).rejects.toThrow('The camera is not running');
});
