import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { FadingScrollView } from './FadingScrollView';

const VIEW_HEIGHT = 300;

/** Each event propagates from the content to the ancestor that handles it. */
async function renderScrolled({ contentHeight, scrollOffset }) {
  await render(
    <FadingScrollView fadeColor="#FFFFFF" gap={8}>
      <Text>Content</Text>
    </FadingScrollView>,
  );
  const content = screen.getByText('Content');
  fireEvent(content, 'layout', { nativeEvent: { layout: { width: 390, height: VIEW_HEIGHT } } });
  fireEvent(content, 'contentSizeChange', 390, contentHeight);
  fireEvent.scroll(content, { nativeEvent: { contentOffset: { y: scrollOffset } } });
}

it('has no fade when the content fits', async () => {
  await renderScrolled({ contentHeight: 300, scrollOffset: 0 });
  expect(screen.queryByTestId('scroll-fade')).toBeNull();
});

it('fades out while content lies below', async () => {
  await renderScrolled({ contentHeight: 400, scrollOffset: 0 });
  expect(screen.getByTestId('scroll-fade')).toBeOnTheScreen();
});

it('has no fade at the end of the content', async () => {
  await renderScrolled({ contentHeight: 400, scrollOffset: 100 });
  expect(screen.queryByTestId('scroll-fade')).toBeNull();
});
