:root {
  color-scheme: dark;
  accent-color: var(--accent);
  --background: #002b36;
  --surface: #073642;
  --border: #3d5a63;
  --text: #fdf6e3;
  --muted: #a3b1b1;
  --accent: #d9a514;
  --danger: #c62828;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  gap: 8px 24px;
  padding: 24px;
  background: var(--background);
  color: var(--text);
  font:
    14px/1.45 system-ui,
    sans-serif;
}

body.disconnected {
  opacity: 0.5;
}

@media (min-width: 860px) {
  body {
    grid-template-columns: 1fr 340px;
  }
  header {
    grid-column: 1 / -1;
  }
}

h2 {
  margin: 16px 0 8px;
  color: var(--accent);
  font-size: 13px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

h3 {
  font-size: 16px;
}

code {
  color: var(--text);
  user-select: all;
}

dl {
  display: grid;
  grid-template-columns: 120px 1fr;
  padding: 10px;
  border-radius: 6px;
  background: var(--background);
  font-variant-numeric: tabular-nums;
}

dt,
.muted {
  color: var(--muted);
}

input,
select,
button {
  min-width: 0;
  padding: 6px 10px;
  border: 1px solid var(--border);
  border-radius: 6px;
  background: var(--background);
  color: inherit;
  font: inherit;
}

button {
  background: var(--border);
  cursor: pointer;
}

button:hover {
  border-color: var(--accent);
}

.modules {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(380px, 100%), 1fr));
  align-items: start;
  gap: 12px;
}

.card {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 10px;
  background: var(--surface);
  overflow-wrap: anywhere;
}

aside .card {
  gap: 4px;
  margin-bottom: 8px;
}

.switches {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 4px;
}

.field {
  display: grid;
  grid-template-columns: 130px 1fr;
  align-items: center;
}

.buttons {
  display: grid;
  grid-auto-flow: column;
  gap: 6px;
}

.message {
  white-space: pre-wrap;
}

#error {
  position: fixed;
  top: 16px;
  right: 24px;
  max-width: 480px;
  padding: 12px 16px;
  border-radius: 8px;
  background: var(--danger);
}
