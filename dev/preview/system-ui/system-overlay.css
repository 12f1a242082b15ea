/* react-native-web puts modals at z-index 9999. */
.system-overlay, .status-bar, .home-indicator {
  position: fixed;
  z-index: 10000;
  font: 15px/1.35 -apple-system, 'Helvetica Neue', Arial, sans-serif;
}

.system-overlay button {
  border: 0;
  font: inherit;
  color: inherit;
  cursor: pointer;
}

.system-overlay button:active { opacity: 0.6; }

/* The difference with white is dark over a light page and light over a dark one. */
.status-bar, .home-indicator {
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  height: var(--top-inset);
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 28px 0 42px;
}

.status-bar::before {
  content: attr(data-time);
  font-weight: 700;
}

.home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: min(5px, var(--bottom-inset));
  border-radius: 3px;
  background: #555;
}

.lock-screen {
  position: fixed;
  inset: 0;
  display: grid;
  grid-template-rows: 1fr auto;
  place-items: center;
  padding-bottom: 64px;
  color: white;
  background: linear-gradient(160deg, #0e2238, #2f6f8f);
}

.lock-screen time { font-size: 88px; font-weight: 600; }

.lock-screen button {
  padding: 14px 40px;
  border-radius: 24px;
  background: #0005;
}

.notifications {
  position: fixed;
  inset: var(--top-inset) 8px auto;
  display: grid;
  gap: 8px;
}

.notification, .system-sheet {
  color-scheme: light dark;
  color: light-dark(#111, #f5f5f5);
  background: light-dark(#f2f2f6, #2a2a2d);
  box-shadow: 0 8px 32px #0004;
  overflow-wrap: anywhere;
}

.notification {
  display: flex;
  border-radius: 20px;
}

.notification button { background: none; }

.notification-content {
  flex: 1;
  display: grid;
  padding: 12px 0 12px 16px;
  text-align: left;
}

.notification-close { width: 44px; }

.system-backdrop {
  position: fixed;
  inset: 0;
  background: #0006;
}

.system-sheet {
  position: fixed;
  inset: auto 8px 8px;
  display: grid;
  gap: 12px;
  padding: 24px 20px 28px;
  border-radius: 36px;
}

.system-sheet h2, .system-sheet p { margin: 0; }

.system-sheet h2 { font-size: 20px; }

.system-sheet output, .system-sheet button {
  padding: 14px 16px;
  border-radius: 14px;
  background: light-dark(white, #3a3a3e);
}

.system-sheet output { user-select: all; }

.system-sheet button { font-weight: 600; }

.system-sheet .system-action {
  color: white;
  background: #0a66d6;
}
