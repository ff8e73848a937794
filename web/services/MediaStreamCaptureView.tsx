import { useEffect, useRef, useState } from 'react';
import { CaptureFrame } from '../../src/components/camera/CaptureFrame';
import { useCaptureSession } from '../../src/components/camera/useCaptureSession';
import { useIsWide } from '../../src/hooks/useIsWide';
import type { CaptureViewProps, PickedFile } from '../../src/services/types';
import { convertToPickedFile } from './inputFilePicker';

// The Image Capture specification adds the torch, which the DOM types omit.
declare global {
  interface MediaTrackCapabilities {
    torch?: boolean;
  }
  interface MediaTrackConstraintSet {
    torch?: boolean;
  }
}

// Ideal values: the browser picks the nearest mode. Its default of 640x480 is too coarse for small print.
const VIDEO_CONSTRAINTS = { facingMode: 'environment', width: 2560, height: 1920 };
const JPEG_QUALITY = 0.9;

async function captureVideoFrame(video: HTMLVideoElement | null): Promise<PickedFile> {
  const canvas = document.createElement('canvas');
  if (video) {
    canvas.width = video.videoWidth;
    canvas.height = video.videoHeight;
    canvas.getContext('2d')?.drawImage(video, 0, 0);
  }
  const blob = await new Promise<Blob | null>(resolve => canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY));
  if (!video || !blob) {
    throw new Error(`No video frame to encode: readyState=${video?.readyState}`);
  }
  return convertToPickedFile(new File([blob], 'Receipt.jpg', { type: blob.type }));
}

async function classifyFailure(error: unknown): Promise<'denied' | 'blocked' | 'unavailable'> {
  if (!(error instanceof DOMException && error.name === 'NotAllowedError')) {
    return 'unavailable';
  }
  const permission = await navigator.permissions.query({ name: 'camera' }).catch(() => null);
  return permission?.state === 'denied' ? 'blocked' : 'denied';
}

export function MediaStreamCaptureView({ onFinish }: CaptureViewProps) {
  const isWide = useIsWide();
  const videoRef = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { finish, markReady, frameProps } = useCaptureSession(onFinish, () => captureVideoFrame(videoRef.current));

  useEffect(() => {
    let isMounted = true;
    let videoTrack: MediaStreamTrack | undefined;
    async function startCamera() {
      const stream = await navigator.mediaDevices.getUserMedia({ video: VIDEO_CONSTRAINTS });
      [videoTrack] = stream.getVideoTracks();
      if (!isMounted || !videoRef.current) {
        videoTrack.stop();
        return;
      }
      videoTrack.addEventListener('ended', () => finish({ status: 'unavailable' }));
      videoRef.current.srcObject = stream;
      setTrack(videoTrack);
    }
    startCamera().catch(async error => finish({ status: await classifyFailure(error) }));
    return () => {
      isMounted = false;
      videoTrack?.stop();
    };
  }, [finish]);

  function toggleTorch() {
    track?.applyConstraints({ advanced: [{ torch: !isTorchOn }] }).then(
      () => setIsTorchOn(!isTorchOn),
      error => console.warn(`Setting torch=${!isTorchOn} failed`, error),
    );
  }

  const videoStyle = { width: '100%', height: '100%', objectFit: isWide ? 'contain' : 'cover' } as const;
  const torch = track?.getCapabilities?.().torch ? { isOn: isTorchOn, onToggle: toggleTorch } : undefined;
  return (
    <CaptureFrame {...frameProps} torch={torch}>
      <video ref={videoRef} style={videoStyle} autoPlay muted playsInline aria-hidden onPlaying={markReady} />
    </CaptureFrame>
  );
}
