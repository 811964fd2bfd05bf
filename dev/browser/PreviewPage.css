.preview-page {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: safe center;
  gap: 40px;
  overflow: auto;
  background: #1b2430;
  color: #e6edf6;
  font:
    14px system-ui,
    sans-serif;
}

.preview-page iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 8px solid #05090f;
  border-radius: 28px;
}

.control-panel {
  flex: none;
  width: 280px;
}

.control-panel h1 {
  margin: 0;
  font-size: 18px;
}

.control-panel fieldset {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
  margin: 16px 0 0;
  border: 1px solid #4a5568;
  border-radius: 8px;
}

.gps-position {
  width: 12px;
  height: 12px;
  border: 3px solid #fff;
  border-radius: 50%;
  background: #c05621;
}

.preview-page:has([name='screen'][value='off']:checked) iframe {
  filter: brightness(0.1);
  pointer-events: none;
}
