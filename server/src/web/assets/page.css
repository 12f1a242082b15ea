/* The colour variables come from theme.css, which the server builds from the app's palette. */

@font-face {
  font-family: "Commit Mono";
  src: url("CommitMono-400Regular.otf");
  font-display: swap;
}

@font-face {
  font-family: "Commit Mono";
  font-weight: 700;
  src: url("CommitMono-700Regular.otf");
  font-display: swap;
}

@font-face {
  font-family: "Departure Mono";
  src: url("DepartureMono-Regular.otf");
  font-display: swap;
}

* { box-sizing: border-box; margin: 0; }
[hidden] { display: none !important; }
:focus-visible { outline: 2px solid var(--textPrimary); outline-offset: 2px; }
a { color: inherit; text-underline-offset: 3px; }
a:active, button:active { opacity: 0.6; }
svg, img { display: block; }

body {
  display: flex;
  flex-direction: column;
  max-width: 680px;
  min-height: 100svh;
  margin: auto;
  background: var(--background);
  color: var(--textPrimary);
  font: 0.9375rem / 1.45 "Commit Mono", ui-monospace, monospace;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}

/* Text styles */

.page-heading {
  font: 400 2.0625rem / 1.2 "Departure Mono", ui-monospace, monospace;
  letter-spacing: -1.5px;
}

.item-heading { font-size: 1.75rem; line-height: 1.2; letter-spacing: -1.4px; }
.title { font-size: 1.25rem; line-height: 1.3; letter-spacing: -0.6px; }
.paragraph { color: var(--textMuted); font-size: 0.875rem; }
.detail { color: var(--textMuted); font-size: 0.8125rem; letter-spacing: -0.2px; }

.label {
  color: var(--textMuted);
  font-size: 0.6875rem;
  font-weight: 400;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

/* Layout */

header { display: flex; align-items: center; gap: 12px; padding: 16px; font-weight: 700; }
main { display: flex; flex: 1; flex-direction: column; }
footer { margin: 0 16px; padding: 8px 0; border-top: 1px solid var(--divider); }
footer nav { display: flex; flex-wrap: wrap; justify-content: center; }
footer a { display: flex; align-items: center; min-height: 44px; padding: 0 8px; }
footer a[aria-current="true"] { color: var(--textPrimary); text-decoration: none; }

.landing {
  display: grid;
  gap: 24px;
  width: 100%;
  max-width: 430px;
  margin: auto;
  padding: 8px 16px 32px;
  text-align: center;
  text-wrap: balance;
}

.stack { display: grid; justify-items: center; gap: 8px; }
.ruled { padding-top: 24px; border-top: 1px solid var(--divider); }

.document { display: grid; gap: 12px; padding: 16px 16px 48px; line-height: 1.55; }
.document h2 { margin-top: 12px; }
.document a { justify-self: start; padding: 12px 0; color: var(--accentText); }

/* Components */

.banner {
  margin-bottom: 8px;
  padding: 12px 16px;
  background: var(--warningBackground);
  color: var(--warningText);
  font-size: 0.8125rem;
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 48px;
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 0.8125rem;
  font-weight: 700;
  letter-spacing: 0.5px;
  text-decoration: none;
  text-transform: uppercase;
  cursor: pointer;
}

.button.accent { border: 0; background: var(--accent); color: var(--textOnAccent); }
.button-row { display: flex; flex-wrap: wrap; gap: 8px; width: 100%; }
.button-row .button { flex: 1 0 8rem; }

.code {
  width: 100%;
  padding: 16px 8px;
  border: 1px solid var(--border);
  background: var(--surfaceRaised);
  font-weight: 700;
  font-variant-ligatures: none;
  -webkit-user-select: all;
  user-select: all;
}

.code.page-heading { font-weight: 400; letter-spacing: 2px; }

/* Pictures shrink on a short screen, so that the main button stays in view. */
.cover { width: clamp(128px, 100svh - 440px, 240px); margin: auto; }
.cover > * { width: 100%; aspect-ratio: 1; background: var(--surfaceSunken); }

.icon {
  width: clamp(88px, 16svh, 128px);
  margin: auto;
  border: 1px solid var(--border);
  background: var(--surfaceSunken);
  fill: none;
  stroke: var(--textMuted);
  stroke-width: 2;
}

.avatars { display: flex; gap: 2px; margin: 8px 0; }
.avatars svg { width: 32px; fill: var(--textOnAccent); font-size: 13px; font-weight: 700; }
