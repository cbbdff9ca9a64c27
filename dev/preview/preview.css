/* react-native-safe-area-context measures the insets from this element's padding. */
body > div[style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

/* A phone draws neither scroll bars nor a focus ring around a text field. */
* {
  scrollbar-width: none;
}

input[dir]:focus,
textarea:focus {
  outline: none;
}

.preview-page {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  color: #e6e9ed;
  color-scheme: dark;
  background: #23262b;
  font:
    13px/1.4 system-ui,
    sans-serif;
}

.preview-page > iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 10px solid #0b0c0e;
  border-radius: 48px;
  outline: 1px solid #4a5059;
  color-scheme: light dark;
  background: #000;
}

.dev-panel {
  width: 300px;
  max-height: calc(100vh - 40px);
  overflow-y: auto;
}

.dev-panel h1 {
  font-size: 16px;
}

.dev-panel h2 {
  margin: 0;
  font-size: 13px;
}

.dev-panel section {
  display: grid;
  gap: 8px;
  margin-top: 12px;
  padding: 12px;
  border-radius: 10px;
  background: #17191c;
}

.dev-panel label {
  display: flex;
  align-items: center;
  gap: 6px;
}

.dev-panel button {
  padding: 6px 10px;
  font: inherit;
}

.pdf-viewer {
  flex: 1 1 0;
  min-height: 0;
  overflow: auto;
  user-select: none;
}

.pdf-viewer img {
  display: block;
  width: 100%;
  margin-bottom: 10px;
}

.date-picker {
  display: flex;
  flex: 1;
  align-items: flex-end;
  background: rgb(0 0 0 / 50%);
  font:
    600 15px system-ui,
    sans-serif;
}

.date-picker form {
  display: grid;
  flex: 1;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  padding: 20px 16px 42px;
  border-radius: 14px 14px 0 0;
  color: CanvasText;
  background: Canvas;
}

.date-picker label {
  display: grid;
  grid-column: span 2;
  gap: 12px;
}

.date-picker :is(input, button) {
  min-width: 0;
  min-height: 48px;
  padding: 0 12px;
  border: none;
  border-radius: 10px;
  background: rgb(128 128 128 / 20%);
  font: inherit;
}

/* The two properties are set by font-scale.ts. */
.scaled-text {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}
