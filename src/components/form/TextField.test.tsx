import { fireEvent, render, screen } from '@testing-library/react-native';

import { TextField } from './TextField';

jest.mock('@/hooks/useScreenReaderAnnouncement');

describe('a wrapping TextField', () => {
  it('replaces a pasted line break with a space', async () => {
    const onChangeText = jest.fn();
    await render(<TextField label="Name" isWrapping onChangeText={onChangeText} />);

    await fireEvent.changeText(screen.getByLabelText('Name'), '山田\r\n花子');

    expect(onChangeText).toHaveBeenCalledWith('山田 花子');
  });

  it.each([
    [undefined, 'blurAndSubmit'],
    ['submit', 'submit'],
  ] as const)('submits on Return when submitBehavior is %s', async (submitBehavior, expected) => {
    await render(<TextField label="Name" isWrapping submitBehavior={submitBehavior} />);

    expect(screen.getByLabelText('Name')).toHaveProp('submitBehavior', expected);
  });
});
