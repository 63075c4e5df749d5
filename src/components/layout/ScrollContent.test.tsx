import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ScrollContent } from './ScrollContent';

async function renderAndScroll(offsets: number[]) {
  await render(
    <ScrollContent bottomInset={0}>
      <Text>Content</Text>
    </ScrollContent>,
  );
  for (const y of offsets) {
    await fireEvent.scroll(screen.getByText('Content'), { nativeEvent: { contentOffset: { y } } });
  }
}

it('marks the top edge once the content has scrolled under it', async () => {
  await renderAndScroll([40]);

  expect(screen.getByTestId('scroll-edge')).toBeOnTheScreen();
});

it.each([
  ['before a scroll', []],
  ['back at the top', [40, 0]],
  ['while pulled down', [-30]],
])('shows no edge %s', async (_name, offsets) => {
  await renderAndScroll(offsets);

  expect(screen.queryByTestId('scroll-edge')).not.toBeOnTheScreen();
});
