:root {
  color-scheme: light dark;
  --accent: #d6246a;
  --page: light-dark(#f3f3f6, #0b0b0f);
  --card: light-dark(#ffffff, #16161c);
  --fill: light-dark(#e9e9ee, #2a2a34);
  --text: light-dark(#0e0f14, #f4f4f6);
  --text-secondary: light-dark(#5d6170, #a3a6b2);
}

body {
  margin: 0;
}

/* react-native-web sets `dir` on every text and field. Its own list falls back to Arial, which no phone uses. */
#root [dir],
body .status-bar::before {
  font-family:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Inter, system-ui,
    sans-serif;
}

.button {
  padding: 7px 12px;
  border: 0;
  border-radius: 999px;
  background: var(--fill);
  color: var(--text);
  font:
    600 13px/1.4 system-ui,
    sans-serif;
  cursor: pointer;

  &:active {
    opacity: 0.7;
  }
  &:disabled {
    opacity: 0.45;
    cursor: default;
  }
  &.primary,
  &[aria-pressed='true'] {
    background: var(--accent);
    color: white;
  }
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
