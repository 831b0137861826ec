import '../support/mockDeviceLibraries.js';
import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, useCameraDevice, usePhotoOutput, VisionCamera } from 'react-native-vision-camera';
import { camera } from '../../../src/services/native/camera.js';

function renderCameraView() {
  const props = { ref: createRef(), onReady: jest.fn() };
  useCameraDevice.mockReturnValue({ hasTorch: true });
  usePhotoOutput.mockReturnValue({
    capturePhotoToFile: async () => ({ filePath: '/temporary/photo 1.jpg' }),
  });
  render(<camera.CameraView isActive {...props} />);
  return props;
}

test('the view is ready only once the session has started', () => {
  const { onReady } = renderCameraView();
  expect(onReady).not.toHaveBeenCalled();

  act(() => Camera.mock.lastCall[0].onStarted());

  expect(onReady.mock.calls).toEqual([[{ hasTorch: true }]]);
});

test("takePhoto turns the library's bare path into a file URI", async () => {
  const { ref } = renderCameraView();

  expect(await ref.current.takePhoto()).toEqual({ uri: 'file:///temporary/photo%201.jpg' });
});

test.each([
  { status: 'authorized', promptResult: false, expected: true },
  { status: 'not-determined', promptResult: true, expected: true },
  { status: 'denied', promptResult: false, expected: false },
])(
  'requestPermission gives $expected from status $status',
  async ({ status, promptResult, expected }) => {
    VisionCamera.cameraPermissionStatus = status;
    VisionCamera.requestCameraPermission.mockResolvedValue(promptResult);

    expect(await camera.requestPermission()).toBe(expected);
  },
);
