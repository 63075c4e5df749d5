import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { Divider } from '@/components/ui/Divider';

import { GuidanceScrollView } from './GuidanceScrollView';

it.each([
  { contentHeight: 300, scrollOffset: 0, expected: false },
  { contentHeight: 400, scrollOffset: 0, expected: true },
  { contentHeight: 400, scrollOffset: 100, expected: false },
])(
  'in a height of 300, content of $contentHeight at offset $scrollOffset has a divider: $expected',
  async ({ contentHeight, scrollOffset, expected }) => {
    await render(<GuidanceScrollView fadeColor="#FFFFFF" gap={8} />);
    const scrollView = screen.UNSAFE_getByType(ScrollView);

    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { width: 390, height: 300 } } });
    fireEvent(scrollView, 'contentSizeChange', 390, contentHeight);
    fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: scrollOffset } } });

    expect(screen.UNSAFE_queryByType(Divider) !== null).toBe(expected);
  },
);
