import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

import { NativeCamera } from './NativeCamera';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

describe('NativeCamera', () => {
  it('shows the rear camera', () => {
    render(<NativeCamera onError={jest.fn()} />);

    expect(screen.UNSAFE_getByType(CameraView).props.facing).toBe('back');
  });

  it('reports a camera that cannot start', () => {
    const onError = jest.fn();
    render(<NativeCamera onError={onError} />);

    fireEvent(screen.UNSAFE_getByType(CameraView), 'mountError', { message: 'in use' });

    expect(onError).toHaveBeenCalledTimes(1);
  });
});
