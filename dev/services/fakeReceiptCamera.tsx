import { useEffect } from 'react';
import { CaptureFrame } from '../../src/components/camera/CaptureFrame';
import { useCaptureSession } from '../../src/components/camera/useCaptureSession';
import type { CaptureViewProps, PickedFile, ReceiptCamera } from '../../src/services/types';

export interface FakeReceiptCamera extends ReceiptCamera {
  /** Any other value than `granted` is reported as the result when the view mounts. */
  access: 'granted' | 'denied' | 'blocked' | 'unavailable';
}

/** The real controls without a preview. The shutter returns `image`. */
export function createFakeReceiptCamera(image: PickedFile): FakeReceiptCamera {
  function CaptureView({ onFinish }: CaptureViewProps) {
    const { finish, markReady, frameProps } = useCaptureSession(onFinish, async () => image);
    useEffect(() => {
      if (camera.access === 'granted') {
        markReady();
      } else {
        finish({ status: camera.access });
      }
    }, [finish, markReady]);
    return <CaptureFrame {...frameProps} />;
  }
  const camera: FakeReceiptCamera = { access: 'granted', CaptureView };
  return camera;
}
