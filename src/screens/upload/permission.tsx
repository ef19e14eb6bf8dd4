import { type ReactNode, useState } from 'react';

import { type Permission } from '../../services';
import { useApp } from '../../state/app';
import { Banner } from '../../ui/banner';
import { useOnReturn } from '../../ui/use-on-return';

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
  useOnReturn(async () => {
    if (await permission.isGranted()) setIsRefused(false);
  });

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
