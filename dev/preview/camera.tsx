import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import { type Camera, type ViewfinderProps } from '../../src/services';
import { writeFile } from './files';
import { permissionFor } from './permission';

// Larger than full HD, so that the app has to shrink the photo.
const WIDTH = 3200;
const HEIGHT = 1800;
const SKY_HUES = { back: 200, front: 20 };

/** Hills under a sun, with the time, so that each photo can be told from the last. */
function drawScene(canvas: HTMLCanvasElement, facing: ViewfinderProps['facing']): void {
  const pen = canvas.getContext('2d');
  if (!pen) return;
  const disc = (color: string, x: number, y: number, radius: number): void => {
    pen.fillStyle = color;
    pen.beginPath();
    pen.arc(x, y, radius, 0, 2 * Math.PI);
    pen.fill();
  };
  disc(`hsl(${SKY_HUES[facing]} 80% 72%)`, WIDTH / 2, HEIGHT / 2, WIDTH);
  disc('#FFF2B3', 2350, 520, 260);
  disc('#4E9F6B', 2600, 3000, 1950);
  disc('#2F7650', 600, 3200, 2100);
  pen.fillStyle = '#FFFFFF';
  pen.font = 'bold 160px system-ui, sans-serif';
  pen.fillText(new Date().toLocaleTimeString(), 160, HEIGHT - 160);
}

function Viewfinder({ ref, facing, onReady }: ViewfinderProps): ReactNode {
  const canvas = useRef<HTMLCanvasElement>(null);
  const reportReady = useEffectEvent(onReady);

  useEffect(() => {
    if (canvas.current) drawScene(canvas.current, facing);
    reportReady();
  }, [facing]);

  useImperativeHandle(ref, () => ({
    takePhoto: () =>
      new Promise((resolve, reject) => {
        canvas.current?.toBlob((blob) =>
          blob ? resolve(writeFile(blob, 'photo.png')) : reject(new Error('No photo')),
        );
      }),
  }));

  return (
    <canvas
      ref={canvas}
      width={WIDTH}
      height={HEIGHT}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
    />
  );
}

export const camera: Camera = { permission: permissionFor('camera'), Viewfinder };
