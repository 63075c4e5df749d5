import './panel.css';
import './controls.css';

import { GoogleSans_400Regular } from '@expo-google-fonts/google-sans/400Regular';
import { GoogleSans_700Bold } from '@expo-google-fonts/google-sans/700Bold';
import { useFonts } from 'expo-font';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Preview } from '../createPreview';
import { PHONE_FRAME_QUERY } from '../previewConstants';
import { ControlPanel } from './ControlPanel';

/** The 844-point screen, its bezel and the page's padding. */
const FRAME_HEIGHT = 904;

export function PreviewShell(): ReactElement {
  const [preview, setPreview] = useState<Preview>();
  const scale = Math.min(1, useWindowDimensions().height / FRAME_HEIGHT);
  useFonts({ GoogleSans_400Regular, GoogleSans_700Bold });

  return (
    <div className="preview-shell">
      <div className="phone-frame" style={{ transform: `scale(${scale})` }}>
        <iframe
          title="Shirube"
          src={`/${PHONE_FRAME_QUERY}`}
          onLoad={(event) => setPreview(event.currentTarget.contentWindow?.shirubePreview)}
        />
      </div>
      <main className="control-panel">
        <header>
          <h1>Shirube preview</h1>
          <p>The real app and server, on a simulated phone.</p>
        </header>
        {preview && <ControlPanel preview={preview} />}
      </main>
    </div>
  );
}
