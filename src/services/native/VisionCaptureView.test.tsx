import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { CameraDevice, CameraPhotoOutput, CameraViewProps, PermissionStatus } from 'react-native-vision-camera';
import { VisionCaptureView } from './VisionCaptureView';

let mockStatus: PermissionStatus;
let mockDevice: Pick<CameraDevice, 'hasTorch'> | undefined;
let mockCameraProps: CameraViewProps;
const mockUsePhotoOutput = jest.fn((_options: object) => ({ capturePhotoToFile: mockCapturePhoto }));
const mockRequestPermission = jest.fn<Promise<boolean>, []>();
const mockCapturePhoto: jest.MockedFunction<CameraPhotoOutput['capturePhotoToFile']> = jest.fn();

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {
    get cameraPermissionStatus() {
      return mockStatus;
    },
    requestCameraPermission: () => mockRequestPermission(),
    createDeviceFactory: async () => ({ getDefaultCamera: () => mockDevice }),
  },
  usePhotoOutput: (options: object) => mockUsePhotoOutput(options),
  Camera: (props: CameraViewProps) => {
    mockCameraProps = props;
    return null;
  },
}));

const onFinish = jest.fn();

function mockPermissionPrompt(statusAfterPrompt: PermissionStatus) {
  mockStatus = 'not-determined';
  mockRequestPermission.mockImplementation(async () => {
    mockStatus = statusAfterPrompt;
    return statusAfterPrompt === 'authorized';
  });
}

async function renderView() {
  render(<VisionCaptureView onFinish={onFinish} />);
  await act(async () => {});
}

async function renderStartedCamera() {
  await renderView();
  act(() => mockCameraProps.onStarted?.());
}

function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => {
  jest.clearAllMocks();
  mockStatus = 'authorized';
  mockDevice = { hasTorch: true };
  mockCapturePhoto.mockResolvedValue({ filePath: '/cache/photo.jpg' });
});

it('opens the camera once the user grants the permission', async () => {
  mockPermissionPrompt('authorized');
  await renderView();
  expect(screen.getByText('Scan receipt')).toBeOnTheScreen();
});

it.each([
  ['not-determined', 'denied'],
  ['denied', 'blocked'],
] as const)('reports a refusal that leaves the status %s as %s', async (statusAfterPrompt, status) => {
  mockPermissionPrompt(statusAfterPrompt);
  await renderView();
  expect(onFinish).toHaveBeenCalledWith({ status });
});

it.each(['denied', 'restricted'] as const)('reports the status %s as blocked without a prompt', async status => {
  mockStatus = status;
  await renderView();
  expect(onFinish).toHaveBeenCalledWith({ status: 'blocked' });
  expect(mockRequestPermission).not.toHaveBeenCalled();
});

it('reports a device without a camera as unavailable', async () => {
  mockDevice = undefined;
  await renderView();
  expect(onFinish).toHaveBeenCalledWith({ status: 'unavailable' });
});

it('reports a session error as unavailable', async () => {
  await renderStartedCamera();
  mockCameraProps.onError?.(new Error('Camera in use'));
  expect(onFinish).toHaveBeenCalledWith({ status: 'unavailable' });
});

it('disables the shutter until the camera starts', async () => {
  await renderView();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

it('returns the photo as a file URI', async () => {
  await renderStartedCamera();
  await pressButton('Take photo');
  const uri = 'file:///cache/photo.jpg';
  const image = { name: 'Receipt.jpg', mimeType: 'image/jpeg', size: null, uri, body: { uri } };
  await waitFor(() => expect(onFinish).toHaveBeenCalledWith({ status: 'captured', image }));
});

it('captures JPEG instead of HEIC', async () => {
  await renderView();
  expect(mockUsePhotoOutput).toHaveBeenLastCalledWith({ containerFormat: 'jpeg' });
});

it('offers another attempt after a failed capture', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  mockCapturePhoto.mockRejectedValue(new Error('Capture failed'));
  await renderStartedCamera();
  await pressButton('Take photo');
  expect(await screen.findByText('The photo could not be taken. Try again.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

it('discards a photo that arrives after the user closes the camera', async () => {
  let deliverPhoto = () => {};
  mockCapturePhoto.mockReturnValue(new Promise(resolve => (deliverPhoto = () => resolve({ filePath: '/late.jpg' }))));
  await renderStartedCamera();
  await pressButton('Take photo');
  await pressButton('Close camera');
  await act(async () => deliverPhoto());
  expect(onFinish.mock.calls).toEqual([[{ status: 'cancelled' }]]);
});

it('reports the choice of an existing picture', async () => {
  await renderStartedCamera();
  await pressButton('Choose a picture');
  expect(onFinish).toHaveBeenCalledWith({ status: 'galleryRequested' });
});

it('turns the torch on', async () => {
  await renderStartedCamera();
  await pressButton('Turn light on');
  expect(mockCameraProps.torchMode).toBe('on');
});

it('sets no torch mode on a camera without a torch', async () => {
  mockDevice = { hasTorch: false };
  await renderStartedCamera();
  expect(mockCameraProps.torchMode).toBeUndefined();
});
