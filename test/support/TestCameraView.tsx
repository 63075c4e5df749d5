import { screen } from '@testing-library/react-native';

import type { CameraViewProps } from '@/services/platformServices';

export function TestCameraView(_props: CameraViewProps): null {
  return null;
}

/** Null while the camera is off. `fireEvent(camera, 'error')` makes it fail. */
export function queryCamera() {
  return screen.UNSAFE_queryByType(TestCameraView);
}
