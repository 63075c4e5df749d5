.preview-shell {
  --primary: #174a84;
  --tint: #e3eef9;
  --on-primary: #fff;
  --page: #dfe7f0;
  --surface: #fff;
  --border: #bcc9d8;
  --text: #16283b;
  --secondary-text: #52657a;

  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  padding-inline: 20px;
  overflow: clip;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 GoogleSans_400Regular,
    sans-serif;
}

@media (prefers-color-scheme: dark) {
  .preview-shell {
    --primary: #8dbdf5;
    --tint: #1f3a59;
    --on-primary: #0b1726;
    --page: #22344a;
    --surface: #16263a;
    --border: #47607d;
    --text: #e9f0f8;
    --secondary-text: #a5b6c9;
  }
}

.phone-frame {
  padding: 10px;
  border-radius: 54px;
  background: #060d16;
  box-shadow: 0 24px 60px rgb(11 23 38 / 35%);
}

.phone-frame iframe {
  display: block;
  width: 390px;
  height: 844px;
  border: 0;
  border-radius: 44px;
}

.control-panel {
  flex: 0 1 760px;
  box-sizing: border-box;
  height: min(100%, 864px);
  padding-block: 16px;
  overflow-y: auto;
}

.control-panel :is(h1, h2, button) {
  margin: 0;
  font:
    13px/1.4 GoogleSans_700Bold,
    sans-serif;
}

.control-panel h1 {
  font-size: 26px;
}

.control-panel h2 {
  font-size: 16px;
}

.control-panel p {
  margin: 0;
  color: var(--secondary-text);
}

.control-panel section {
  display: grid;
  gap: 8px;
  margin-top: 14px;
  padding: 14px 16px;
  border-radius: 14px;
  background: var(--surface);
  box-shadow: 0 2px 10px rgb(23 74 132 / 8%);
}

.panel-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 330px), 1fr));
  column-gap: 14px;
}

.position-map {
  position: relative;
  display: grid;
  place-items: center;
  height: 220px;
  padding-inline: 32px;
  overflow: hidden;
  border-radius: 10px;
  background: var(--tint);
  text-align: center;
}

.position-map .leaflet-container {
  cursor: crosshair;
}
