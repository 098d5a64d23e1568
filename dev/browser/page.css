html,
body,
#app {
  height: 100%;
  margin: 0;
}

#app {
  display: flex;
  overflow: hidden;
}

#panel {
  display: none;
}

/* The browser's own date input lies over a field's face, and shows while it is typed in. */
.date-input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  padding: 0 36px 0 10px;
  border-radius: 12px;
  font:
    16px Roboto,
    system-ui,
    sans-serif;
  cursor: pointer;
  opacity: 0;

  &:focus-within {
    opacity: 1;
  }
}

@media (min-width: 800px) {
  html {
    display: grid;
    place-items: center;
    background: light-dark(#dfe3dd, #060807);
  }

  /* The transform makes the body contain modals, which are fixed and appended to it. */
  body {
    width: 390px;
    height: min(844px, 100vh - 48px);
    border-radius: 28px;
    box-shadow: 0 0 0 10px #222824;
    transform: translateX(-170px);
  }

  #app,
  [aria-modal] {
    border-radius: 28px;
    overflow: hidden;
  }

  #panel {
    display: block;
    position: absolute;
    inset: 0 auto 0 calc(100% + 40px);
    width: 300px;
    overflow-y: auto;
    font:
      14px/1.5 Roboto,
      system-ui,
      sans-serif;

    fieldset {
      display: flex;
      flex-wrap: wrap;
      gap: 6px 12px;
      margin: 0 0 12px;
      border: 1px solid light-dark(#aab1a8, #3a433d);
      border-radius: 10px;
    }

    legend {
      font-weight: 600;
    }

    .alert {
      width: 100%;
      padding: 6px 8px;
      text-align: left;
    }
  }
}
