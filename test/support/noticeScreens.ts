import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { renderApp, type RenderedApp } from '../renderApp';
import { advanceTime } from './advanceTime';
import type { TestPhoneOptions } from './createTestPhone';

export async function openNoticesTab({ user }: RenderedApp): Promise<void> {
  await user.press(screen.getByRole('tab', { name: /^Notices/ }));
  await advanceTime();
}

export async function renderNoticesTab(options?: TestPhoneOptions): Promise<RenderedApp> {
  const app = await renderApp(options);
  await openNoticesTab(app);
  return app;
}

/** The colour of the nearest view that paints behind `text`. */
export function getBackgroundColor(text: string): unknown {
  let element = screen.getByText(text).parent;
  while (element && !StyleSheet.flatten(element.props.style)?.backgroundColor)
    element = element.parent;
  return StyleSheet.flatten(element?.props.style)?.backgroundColor;
}
