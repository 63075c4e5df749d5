import { registerRootComponent } from 'expo';

import { createPreview } from './preview/createPreview';
import { PreviewShell } from './preview/panel/PreviewShell';
import { PhoneScreen } from './preview/phone/PhoneScreen';
import { PHONE_FRAME_QUERY } from './preview/previewConstants';

const MAX_PHONE_WIDTH = 600;

const isFramed = window.location.search === PHONE_FRAME_QUERY;

// A wide window shows the control panel, and loads this entry again in a phone-sized iframe.
if (isFramed || window.innerWidth <= MAX_PHONE_WIDTH) {
  const preview = createPreview();
  window.shirubePreview = preview;
  registerRootComponent(() => <PhoneScreen preview={preview} hasStatusBar={isFramed} />);
} else {
  registerRootComponent(PreviewShell);
}
