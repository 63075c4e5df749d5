import { render, screen } from '@testing-library/react-native';

import { Typography } from './Typography';

jest.unmock('@/hooks/useWrappedText');

it('joins the letters of a Japanese phrase', async () => {
  await render(<Typography>避難</Typography>);

  expect(screen.getByText('避\u2060難')).toBeOnTheScreen();
});

it('joins the letters of a Japanese name in English text', async () => {
  await render(<Typography language="en">Delete 実家?</Typography>);

  expect(screen.getByText('Delete 実\u2060家?')).toBeOnTheScreen();
});

it('gives a screen reader the text without joiners', async () => {
  await render(<Typography>避難</Typography>);

  expect(screen.getByRole('text')).toHaveAccessibleName('避難');
});

it('leaves selectable text unchanged, because it can be copied', async () => {
  await render(<Typography selectable>避難</Typography>);

  expect(screen.getByText('避難')).toBeOnTheScreen();
});

it('has a screen reader speak a Japanese name in Japanese', async () => {
  await render(<Typography language="ja">東小学校</Typography>);

  expect(screen.getByRole('text')).toHaveProp('accessibilityLanguage', 'ja');
});
