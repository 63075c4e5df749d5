import { CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraViewProps } from '@/services/platformServices';

export function NativeCamera({ onError }: CameraViewProps): ReactElement {
  return (
    <CameraView facing="back" style={StyleSheet.absoluteFill} onMountError={() => onError()} />
  );
}
