/* A phone's scroll indicators take no space, and its icon fonts ignore the text size. */
#root * {
  scrollbar-width: none;
}

[style*='font-family: ionicons'],
[style*='font-family: material-community'] {
  text-size-adjust: 100%;
}

/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}

.street-scene {
  position: absolute;
  width: 100%;
  height: 100%;
  background: linear-gradient(#5f8bb8, #b4cde3 60%);
}

.system-layer {
  font:
    15px/1.4 GoogleSans_400Regular,
    NotoSansJP_400Regular,
    sans-serif;
  color: #16283b;
  text-size-adjust: 100%;
}

.system-layer > * {
  position: fixed;
  z-index: 10000;
}

.system-layer strong {
  font-family: GoogleSans_700Bold, NotoSansJP_700Bold, sans-serif;
  font-weight: normal;
}

.system-layer button {
  min-height: 48px;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: #e3eef9;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.status-bar {
  inset: 0 0 auto;
  font-family: GoogleSans_700Bold, sans-serif;
  mask-image: url('#status-bar-glyphs');
  backdrop-filter: grayscale(1) brightness(0.8) invert(1) contrast(100);
  pointer-events: none;
}

.home-screen {
  inset: 0;
  display: grid;
  place-items: center;
  background: linear-gradient(160deg, #35597f, #0b1726);
}

.notification-banner {
  inset-inline: 8px;
}

.notification-banner button {
  display: grid;
  gap: 2px;
  width: 100%;
  border-radius: 22px;
  background: #fafcfe;
  box-shadow: 0 8px 28px rgb(11 23 38 / 35%);
  text-align: left;
}

.notification-banner small {
  color: #52657a;
}

.notification-banner span {
  max-height: 4.2em;
  overflow: hidden;
  white-space: pre-line;
}

.system-dialog {
  inset: 0;
  display: grid;
  align-items: end;
  background: rgb(11 23 38 / 45%);
}

.system-dialog section {
  padding: 20px 20px 34px;
  border-radius: 24px 24px 0 0;
  background: #fff;
}

.system-dialog p {
  max-height: 45vh;
  padding: 12px;
  overflow: auto;
  border-radius: 12px;
  background: #f3f7fb;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.system-dialog footer {
  display: grid;
  grid-auto-flow: column;
  gap: 8px;
}
