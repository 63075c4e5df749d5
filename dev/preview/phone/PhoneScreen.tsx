import './phone.css';

import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  type EdgeInsets,
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

import { App } from '../../../App';
import type { Preview } from '../createPreview';
import { SystemLayer } from './SystemLayer';

const MIN_NOTCHED_PHONE_HEIGHT = 800;
const NO_INSETS: EdgeInsets = { top: 0, right: 0, bottom: 0, left: 0 };
const SMALL_PHONE_INSETS: EdgeInsets = { ...NO_INSETS, top: 20 };
const NOTCHED_PHONE_INSETS: EdgeInsets = { ...NO_INSETS, top: 47, bottom: 34 };

interface PhoneScreenProps {
  preview: Preview;
  hasStatusBar: boolean;
}

export function PhoneScreen({ preview, hasStatusBar }: PhoneScreenProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [height, width]);
  const phoneInsets =
    height >= MIN_NOTCHED_PHONE_HEIGHT ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS;
  const insets = hasStatusBar ? phoneInsets : NO_INSETS;

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>
        <App services={preview.services} store={preview.store} navigationRef={preview.navigation} />
        <SystemLayer preview={preview} width={width} topInset={insets.top} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
