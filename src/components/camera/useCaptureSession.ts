import { useCallback, useEffect, useRef, useState } from 'react';
import type { CaptureResult, CaptureViewProps, PickedFile } from '../../services/types';
import type { CapturePhase } from './CaptureFrame';

/** The state that every camera shares. `finish` is stable, and reports only the first result while mounted. */
export function useCaptureSession(onFinish: CaptureViewProps['onFinish'], takePhoto: () => Promise<PickedFile>) {
  const [phase, setPhase] = useState<CapturePhase>('starting');
  const isFinished = useRef(false);
  const onFinishRef = useRef<typeof onFinish | null>(null);

  useEffect(() => {
    onFinishRef.current = onFinish;
    return () => {
      onFinishRef.current = null;
    };
  }, [onFinish]);

  const finish = useCallback((result: CaptureResult) => {
    if (!isFinished.current) {
      isFinished.current = true;
      onFinishRef.current?.(result);
    }
  }, []);

  const markReady = useCallback(() => setPhase('ready'), []);

  async function capturePhoto() {
    setPhase('capturing');
    try {
      finish({ status: 'captured', image: await takePhoto() });
    } catch (error) {
      console.warn('Photo capture failed', error);
      setPhase('captureFailed');
    }
  }

  const frameProps = {
    phase,
    onShutterPress: capturePhoto,
    onGalleryPress: () => finish({ status: 'galleryRequested' }),
    onClose: () => finish({ status: 'cancelled' }),
  };
  return { finish, markReady, frameProps };
}
