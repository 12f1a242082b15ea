/* main.jsx defines the colour variables, from the app's themes. */
@import '../fonts.css';

* { box-sizing: border-box; }

body {
  margin: 0;
  color-scheme: light dark;
  color: var(--textPrimary);
  background: var(--surfaceSunken);
  font: 13px/18px 'CommitMono-400Regular', monospace;
  -webkit-font-smoothing: antialiased;
}

main {
  height: 100dvh;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  padding: 16px 24px;
}

iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100%);
  border: 0;
  border-radius: 46px;
  background: var(--background);
  outline: 7px solid black;
  outline-offset: -1px;
  box-shadow: 0 24px 64px #0004;
}

aside {
  flex: 0 1 720px;
  height: min(844px, 100%);
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(290px, 100%), 1fr));
  align-content: start;
  gap: 24px 32px;
  padding: 24px;
  border: 1px solid var(--border);
  background: var(--background);
  overflow-y: auto;
}

header {
  grid-column: 1 / -1;
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 4px 8px;
}

header button { grid-area: 1 / 2 / 3; }

h1, h2, p, ul, pre { margin: 0; padding: 0; }

h1 {
  font: 33px/36px 'DepartureMono-Regular', monospace;
  letter-spacing: -1.5px;
}

h2 {
  padding-bottom: 8px;
  border-bottom: 1px solid var(--border);
  font: inherit;
  font-size: 11px;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

h2, p, small, pre, ::placeholder { color: var(--textMuted); }

b, button, .avatar {
  font-family: 'CommitMono-700Regular', monospace;
  font-weight: normal;
}

small { display: block; font-size: 11px; line-height: 16px; }

:focus-visible { outline: 2px solid var(--accent); outline-offset: -2px; }

button, select, input {
  height: 36px;
  min-width: 0;
  margin: 0;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 0;
  color: inherit;
  background: var(--surfaceRaised);
}

select, input { font: inherit; }

button {
  font-size: 11px;
  letter-spacing: 0.5px;
  text-transform: uppercase;
  white-space: nowrap;
  background: none;
}

button:enabled, summary, .setting, .setting input { cursor: pointer; }

button:enabled:hover, a:hover { background: var(--surfaceSunken); }

button:enabled:active, a:active { background: var(--accentBackground); }

button:disabled { opacity: 0.4; }

.column { display: grid; grid-template-columns: 100%; align-content: start; gap: 24px; }

.controls { display: flex; gap: 8px; margin-top: 12px; }

.controls button { flex: 1 0 auto; }

.controls :is(input, select) { flex: 100; }

.login, .email, .setting { display: flex; border-bottom: 1px solid var(--divider); }

.login a {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 12px;
  color: inherit;
  text-decoration: none;
}

.login a:first-child { flex: 1; padding-inline: 8px 0; }

.login[aria-current='true'] { color: var(--accentText); background: var(--accentBackground); }

.avatar {
  flex: none;
  width: 28px;
  line-height: 28px;
  text-align: center;
  color: var(--textOnAccent);
}

.note { padding-top: 12px; }

.email { gap: 8px; padding: 10px 0; }

.email details { flex: 1; overflow-wrap: anywhere; }

.email summary { list-style: none; }

.email pre { padding-top: 8px; font: inherit; font-size: 11px; white-space: pre-wrap; }

.setting { height: 40px; align-items: center; justify-content: space-between; }

.setting input { appearance: none; width: 38px; height: 22px; padding: 3px; }

.setting input::before {
  content: '';
  display: block;
  width: 14px;
  height: 14px;
  background: var(--waveformUnplayed);
  transition: translate 150ms;
}

.setting input:checked { border-color: var(--accent); background: var(--accent); }

.setting input:checked::before { translate: 16px; background: var(--textOnAccent); }

.panel-toggle { display: none; }

/* A narrow window fits either the phone or the panel. */
@media (max-width: 820px) {
  button.panel-toggle:enabled {
    display: block;
    position: fixed;
    z-index: 1;
    top: 0;
    height: 24px;
    border-top: 0;
    background: var(--surfaceSunken);
  }

  aside { position: fixed; inset: 0; height: auto; padding: 48px 16px 24px; border: 0; }

  [data-panel-open='false'] aside { display: none; }
}

@media (max-width: 500px) {
  main { padding: 0; }

  iframe { width: 100%; height: 100%; border-radius: 0; outline: none; box-shadow: none; }
}
