html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#phone {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: clip;
}

/* A focused field draws its own border, as on the phone. */
#phone :is(input, textarea) {
  outline: none;
}

/* react-native-web colours the thumb of a switch that is on; iOS keeps it white. */
[data-testid='switch'] > :nth-child(2) {
  background-color: white !important;
}

/* react-native-web ignores maxFontSizeMultiplier. */
#phone [data-testid='screen-title'] {
  font-size: min(1.25rem, 28px);
}

#phone textarea {
  field-sizing: content;
}

/* The phone detaches covered screens. Here their controls only leave the tab order. */
[aria-hidden='true']:not([data-testid='sheet-layer'])
  :is(button, input, textarea, [tabindex]) {
  visibility: hidden;
}

#controls {
  display: none;
}

@media (min-width: 760px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 48px;
    background: light-dark(#e9e7e4, #060607);
  }

  #phone {
    box-sizing: content-box;
    width: 393px;
    height: min(810px, 100vh - 88px);
    padding: 22px 0 18px;
    border: 11px solid #2a2b30;
    border-radius: 52px;
    background: var(--color-surface);
  }

  #controls {
    display: grid;
    gap: 10px;
    width: 280px;
    max-height: 100vh;
    overflow: auto;
    font:
      14px system-ui,
      sans-serif;
  }

  #controls h2 {
    font-size: 18px;
    font-weight: 700;
  }

  #controls label {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }

  #controls :is(button, select) {
    padding: 7px 10px;
    border: 1px solid var(--color-outline);
    border-radius: 8px;
    background: var(--color-surface);
  }
}
