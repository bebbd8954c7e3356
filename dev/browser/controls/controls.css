@import '../base.css';

body {
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: start;
  gap: 20px;
  padding: 20px;
}

h1,
h2,
p,
ul,
dl,
dd,
fieldset,
legend {
  margin: 0;
  padding: 0;
}
h1 {
  font-size: 26px;
  font-weight: 900;
  letter-spacing: -0.6px;
}
h2 {
  font-size: 15px;
}
fieldset {
  border: 0;
}
legend {
  margin-bottom: 4px;
  font-size: 12px;
  font-weight: 600;
}
legend,
dt,
.hint {
  color: var(--text-secondary);
}
code {
  font:
    12px/1.5 ui-monospace,
    monospace;
}

input,
select {
  box-sizing: border-box;
  padding: 6px 8px;
  border: 1px solid var(--fill);
  border-radius: 10px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
input[type='number'] {
  width: 64px;
}

iframe {
  flex: none;
  width: 375px;
  height: clamp(640px, 100vh - 56px, 812px);
  border: 8px solid #2a2a34;
  border-radius: 48px;
  background: var(--card);

  @media (width >= 1200px) {
    position: sticky;
    top: 20px;
  }
}

.controls {
  display: grid;
  flex: 1 1 320px;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  gap: 12px;
  max-width: 780px;
  container-type: inline-size;

  header {
    grid-column: 1 / -1;
  }

  /* In one column, the device controls come before the ciphertext. */
  @container (width < 612px) {
    .card:has(.ciphertext) {
      order: 1;
    }
  }
}

.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  align-content: start;
  padding: 16px;
  border-radius: 22px;
  background: var(--card);
  overflow-wrap: anywhere;

  dl {
    display: grid;
    grid-template-columns: max-content 1fr;
    gap: 2px 12px;
    font-size: 13px;
  }
  dl div {
    display: contents;
  }
  ul {
    list-style: none;
  }
  li {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 12px;
    padding: 5px 0;
  }
  li + li {
    border-top: 1px solid var(--fill);
  }
}

.shade :is(button, time) {
  flex: none;
}
.registration-code {
  flex: none;
  font-size: 16px;
  font-weight: 700;
  user-select: all;
}
.ciphertext {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
[role='alert'] {
  color: light-dark(#b3261e, #ff8a80);
}
