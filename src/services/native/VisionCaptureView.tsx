import { useEffect, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { Camera, usePhotoOutput, VisionCamera, type CameraDevice } from 'react-native-vision-camera';
import { CaptureFrame } from '../../components/camera/CaptureFrame';
import { useCaptureSession } from '../../components/camera/useCaptureSession';
import type { CaptureViewProps } from '../types';

async function requestDevice(): Promise<CameraDevice | 'denied' | 'blocked' | 'unavailable'> {
  if (VisionCamera.cameraPermissionStatus === 'not-determined') {
    await VisionCamera.requestCameraPermission();
  }
  const status = VisionCamera.cameraPermissionStatus;
  if (status !== 'authorized') {
    // Android returns to not-determined after a refusal that it allows the app to ask about again.
    return status === 'not-determined' ? 'denied' : 'blocked';
  }
  const deviceFactory = await VisionCamera.createDeviceFactory();
  return deviceFactory.getDefaultCamera('back') ?? 'unavailable';
}

function useIsForeground(): boolean {
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => setIsForeground(state !== 'background'));
    return () => subscription.remove();
  }, []);
  return isForeground;
}

export function VisionCaptureView({ onFinish }: CaptureViewProps) {
  const [device, setDevice] = useState<CameraDevice>();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isForeground = useIsForeground();
  // The native format is HEIC on iOS, which an approver's browser may not display.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const { finish, markReady, frameProps } = useCaptureSession(onFinish, async () => {
    const { filePath } = await photoOutput.capturePhotoToFile({}, {});
    const uri = `file://${filePath}`;
    return { name: 'Receipt.jpg', mimeType: 'image/jpeg', size: null, uri, body: { uri } };
  });

  useEffect(() => {
    requestDevice().then(
      result => (typeof result === 'string' ? finish({ status: result }) : setDevice(result)),
      () => finish({ status: 'unavailable' }),
    );
  }, [finish]);

  // Without a modal during the permission prompt, iOS can present the gallery as soon as the user refuses.
  if (!device) {
    return null;
  }
  const torch = device.hasTorch ? { isOn: isTorchOn, onToggle: () => setIsTorchOn(!isTorchOn) } : undefined;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <CaptureFrame {...frameProps} torch={torch}>
      <Camera
        style={StyleSheet.absoluteFill}
        device={device}
        outputs={[photoOutput]}
        isActive={isForeground}
        // A receipt lies flat, where the accelerometer cannot tell portrait from landscape.
        orientationSource="interface"
        // Setting the torch fails on a camera that has none or has not started.
        torchMode={torch && isForeground && frameProps.phase !== 'starting' ? torchMode : undefined}
        enableNativeTapToFocusGesture
        onStarted={markReady}
        onError={() => finish({ status: 'unavailable' })}
      />
    </CaptureFrame>
  );
}
