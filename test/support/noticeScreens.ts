import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import type { RenderedApp } from '../renderApp';
import { pressControl, renderTab } from './controls';
import type { TestPhoneOptions } from './createTestPhone';

export function openNoticesTab(app: RenderedApp): Promise<void> {
  return pressControl(app, 'tab', /^Notices/);
}

export function renderNoticesTab(options?: TestPhoneOptions): Promise<RenderedApp> {
  return renderTab(/^Notices/, options);
}

/** The colour of the nearest view that paints behind `text`. */
export function getBackgroundColor(text: string): unknown {
  let element = screen.getByText(text).parent;
  while (element && !StyleSheet.flatten(element.props.style)?.backgroundColor)
    element = element.parent;
  return StyleSheet.flatten(element?.props.style)?.backgroundColor;
}
