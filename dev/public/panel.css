#dev-panel {
  position: fixed;
  inset: 0 auto 0 0;
  display: flex;
  align-items: center;
  pointer-events: none;
  color: #f2f2f7;
  color-scheme: dark;
  font:
    13px Inter_500Medium,
    sans-serif;

  * {
    box-sizing: border-box;
    pointer-events: auto;
  }
  .drawer {
    display: grid;
    gap: 14px;
    width: 296px;
    max-height: min(calc(100% - 24px), 560px);
    padding: 0 14px 14px;
    overflow-y: auto;
    border-radius: 0 16px 16px 0;
    background: #17181d;
    box-shadow:
      0 0 0 1px #ffffff24,
      0 4px 24px #0006;
  }
  header {
    position: sticky;
    top: 0;
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding: 10px 0;
    border-bottom: 1px solid #ffffff24;
    background: inherit;
    font:
      16px Inter_700Bold,
      sans-serif;
    button {
      padding: 0 14px;
      font:
        13px Inter_500Medium,
        sans-serif;
    }
  }
  fieldset {
    display: grid;
    gap: 6px;
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;
  }
  legend {
    margin-bottom: 6px;
    padding: 0;
    color: #ababc2;
    font-size: 11px;
    letter-spacing: 0.4px;
    text-transform: uppercase;
  }
  button,
  input[type='number'],
  ::file-selector-button {
    min-height: 34px;
    padding: 0 6px;
    border: 0;
    border-radius: 8px;
    background: #30323b;
    color: #f2f2f7;
    font: inherit;
    overflow-wrap: anywhere;
  }
  button,
  .tick {
    cursor: pointer;
  }
  button:active {
    opacity: 0.7;
  }
  button[aria-pressed='true'] {
    background: #6b3fd4;
  }
  input {
    max-width: 100%;
    font: inherit;
  }
  input[type='number'] {
    width: 100%;
    margin-top: 2px;
    font-size: 13px;
    appearance: textfield;
  }
  ::-webkit-inner-spin-button {
    display: none;
  }
  [role='alert'] {
    margin: 0;
    color: #ff8078;
  }
  .thirds {
    display: grid;
    grid-template-columns: repeat(3, minmax(0, 1fr));
    align-items: end;
    gap: 6px;
    label {
      font-size: 11px;
    }
  }
  .tick {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 26px;
    input {
      width: 18px;
      height: 18px;
      accent-color: #8a63e8;
    }
  }

  /* No wider than the margin that the app leaves round its controls. */
  .tab {
    width: 12px;
    height: 64px;
    padding: 0;
    border-radius: 0 6px 6px 0;
    background: #6b3fd4;
    font:
      9px/12px Inter_700Bold,
      sans-serif;
    letter-spacing: 1.5px;
    writing-mode: vertical-rl;
  }
}
