@font-face {
  font-family: 'AtkinsonHyperlegibleNext-Regular';
  src: url('../assets/fonts/AtkinsonHyperlegibleNext-Regular.ttf');
}

@font-face {
  font-family: 'AtkinsonHyperlegibleNext-SemiBold';
  src: url('../assets/fonts/AtkinsonHyperlegibleNext-SemiBold.ttf');
}

@font-face {
  font-family: 'AtkinsonHyperlegibleNext-Bold';
  src: url('../assets/fonts/AtkinsonHyperlegibleNext-Bold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  margin: 0;
  font:
    15px/1.5 'AtkinsonHyperlegibleNext-Regular',
    sans-serif;
}

#app {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
}

#app > p {
  margin: auto 24px;
  font-size: 18px;
}

#status-bar,
#home-bar {
  position: absolute;
  inset-inline: 0;
  pointer-events: none;
}

#home-bar {
  bottom: 0;
}

#home-bar::after {
  content: '';
  position: absolute;
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: #8888;
}

/* A phone's keyboard with its row of suggestions. */
#keyboard {
  flex: 0 0 40%;
  background: #555a63;
}

/* A phone's keyboard covers the tab bar. */
#app:has(> #keyboard) div:has(> [role='tablist']) {
  display: none;
}

#panel {
  display: none;
  position: fixed;
  top: 24px;
  right: 24px;
  z-index: 10000;
  width: 190px;
  padding: 16px;
  border-radius: 16px;
  background: #0f172a;
  color: #f1f5f9;
}

/* In a narrow window, add #panel to the address to open it. */
#panel:target {
  display: block;
}

#panel h2 {
  margin: 0 0 8px;
  font-size: 15px;
}

#panel :is(label, button, p, ul) {
  display: block;
  margin: 8px 0;
  padding-inline-start: 0;
  list-style: none;
}

#panel button {
  width: 100%;
  padding: 8px;
}

@media (min-width: 700px) and (pointer: fine) {
  body {
    background: #cbd5e1;
  }

  /* Modals render in their own child of body. The transform confines them to the frame. */
  #app,
  body > div:has([aria-modal]) {
    position: fixed;
    inset: 50% auto auto 50%;
    width: 390px;
    height: min(844px, 100vh - 32px);
    transform: translate(-50%, -50%);
    overflow: clip;
    border-radius: 32px;
  }

  #app {
    box-shadow: 0 0 0 8px #0f172a;
  }

  * {
    scrollbar-width: none;
  }
}

@media (min-width: 920px) and (pointer: fine) {
  #panel {
    display: block;
  }
}

:focus-visible {
  outline: 2px solid #0d9488;
}

/* Keeps the browser's Find and text selection out of the locked screens. */
#app [aria-hidden='true']:has([aria-label='Help now']) {
  visibility: hidden;
}

/* A covered screen keeps its layout, as on a phone. Otherwise its list collapses and loses its offset. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
