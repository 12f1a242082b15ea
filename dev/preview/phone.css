@import './fonts.css';

:root {
  color-scheme: light dark;
  --top-inset: 52px;
  --bottom-inset: 34px;
}

/* A small phone has a plain status bar and a home button. */
@media (max-width: 380px) and (max-height: 700px) {
  :root {
    --top-inset: 20px;
    --bottom-inset: 0px;
  }
}

/* A page cannot set env(safe-area-inset-*), so this sets the padding that is computed from it. */
[style*='env(safe-area-inset-top)'] {
  padding-block: var(--top-inset) var(--bottom-inset) !important;
}

html, body, #app {
  height: 100%;
  margin: 0;
  overflow: clip;
  overscroll-behavior: none;
}

body {
  user-select: none;
  -webkit-font-smoothing: antialiased;
}

#app { display: flex; }

/* Fields draw their own focus border. */
input, textarea { outline: none; }

/* react-native-web ignores a field's `selectionColor`. */
::selection { background: rgb(255 73 47 / 30%); }

* { scrollbar-width: none; }

/* On a phone, a covered page also leaves the focus order. */
[data-testid='hidden-page'] { visibility: hidden; }
