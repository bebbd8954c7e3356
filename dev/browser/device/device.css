@import '../base.css';

html,
body,
#root {
  height: 100%;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the padding of the element that measures it. */
[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

.status-bar,
.home-bar {
  position: fixed;
  z-index: 100000;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 16px 30px auto;
  display: flex;
  align-items: center;
  justify-content: space-between;

  &::before {
    content: '9:41';
    font:
      600 15px system-ui,
      sans-serif;
  }
  &::after {
    content: '';
    width: 20px;
    height: 8px;
    border-radius: 2px;
    outline: 1px solid;
    outline-offset: 1px;
    background: currentColor;
  }
}

.home-bar {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

#root:empty::before {
  content: 'Loading Wardline…';
  margin: auto;
  padding: 32px;
  font:
    16px/1.4 system-ui,
    sans-serif;
  text-align: center;
  animation: delay-appearance 1s step-end;
}

#root[data-waiting]::before {
  content: 'This phone is open in another tab. Close that tab to continue here.';
}

@keyframes delay-appearance {
  from {
    opacity: 0;
  }
}

.home-screen {
  display: grid;
  flex: 1;
  place-items: center;
  background: var(--page);
  color: var(--text);
  font:
    16px system-ui,
    sans-serif;
}

.gallery {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 16px 16px 40px;
  border: 0;
  border-radius: 22px 22px 0 0;
  background: var(--card);
  color: var(--text);
  font:
    14px/1.4 system-ui,
    sans-serif;

  &::backdrop {
    background: rgb(0 0 0 / 45%);
  }
  h2 {
    flex: 1;
    margin: 0;
    font-size: 17px;
    text-align: center;
  }
  label {
    display: grid;
    gap: 6px;
  }
}

.gallery-grid {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 4px;
  margin: 16px 0;

  button {
    padding: 0;
    border: 4px solid transparent;
    border-radius: 12px;
    overflow: hidden;
    background: none;
    cursor: pointer;
  }
  button[aria-pressed='true'] {
    border-color: var(--accent);
  }
  canvas {
    aspect-ratio: 1;
  }
}

.sample-image {
  display: block;
  width: 100%;
  object-fit: cover;
}

.pdf-view {
  position: absolute;
  inset: 0;
  overflow: auto;

  canvas {
    display: block;
    width: 100%;
    margin-bottom: 16px;
    background: white;
  }
}

.camera-preview {
  position: absolute;
  inset: 0;
  overflow: hidden;

  canvas {
    height: 100%;

    @media (prefers-reduced-motion: no-preference) {
      animation: camera-motion 3s ease-in-out infinite alternate;
    }
  }
}

@keyframes camera-motion {
  from {
    transform: scale(1.04) translate(-3px, 2px) rotate(-0.3deg);
  }
  to {
    transform: scale(1.05) translate(3px, -3px) rotate(0.3deg);
  }
}

/*
 * On a phone, a covered screen keeps its layout. The web stack uses `display: none`, under which a list
 * measures every row as 0 high and loses its scroll offset.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* A browser does not apply a gesture detector's `touchAction` inside a scroll view that the detector contains. */
[data-testid='message-list'] {
  touch-action: pan-y;
}
