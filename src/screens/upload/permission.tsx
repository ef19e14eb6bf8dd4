import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { type Permission } from '../../services';
import { useApp } from '../../state/app';
import { Banner } from '../../ui/banner';

const EXPLANATIONS = {
  camera: {
    title: 'Camera access is off',
    message:
      'The app needs the camera to take a photo for the TV. Allow it in Settings, or choose from the gallery.',
  },
  gallery: {
    title: 'Photo access is off',
    message:
      'The app needs your photos and videos to send the ones you choose. Allow it in Settings, or take a photo.',
  },
};

/** Asks on first use, remembers a refusal, and notices a grant made in Settings on return. */
export function usePermission(permission: Permission): {
  isRefused: boolean;
  request(): Promise<boolean>;
} {
  const [isRefused, setIsRefused] = useState(false);

  useEffect(() => {
    if (!isRefused) return undefined;
    const listener = AppState.addEventListener('change', async (state) => {
      if (state === 'active' && (await permission.isGranted())) setIsRefused(false);
    });
    return () => listener.remove();
  }, [isRefused, permission]);

  return {
    isRefused,
    async request() {
      const isGranted = await permission.request();
      setIsRefused(!isGranted);
      return isGranted;
    },
  };
}

export function PermissionBanner({ source }: { source: keyof typeof EXPLANATIONS }): ReactNode {
  const { device } = useApp().services;
  return (
    <Banner
      tone="caution"
      {...EXPLANATIONS[source]}
      actions={[{ label: 'Settings', onPress: device.openSettings }]}
    />
  );
}
