:root {
  --page: #002b36;
  --surface: #073642;
  --line: #1d4b57;
  --text: #eee8d5;
  --quiet: #93a1a1;
  --dark: #00212b;
  --on: #b58900;
  --off: #586e75;
  --primary: #268bd2;
  --success: #859900;
  --danger: #dc322f;
  color-scheme: dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  padding: 20px 24px;
  background: var(--page);
  color: var(--text);
  font:
    13px/1.45 system-ui,
    sans-serif;
}

h1 {
  font-size: 22px;
}
h2 {
  font-size: 15px;
  overflow-wrap: anywhere;
}
code {
  font-size: 15px;
  user-select: all;
}
.quiet {
  color: var(--quiet);
  font-size: 12px;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 16px;
  margin-top: 16px;
}
aside {
  display: grid;
  flex: 1 1 350px;
  gap: 16px;
}
.strips {
  display: grid;
  flex: 999 1 350px;
  grid-template-columns: repeat(auto-fill, minmax(min(400px, 100%), 1fr));
  gap: 16px;
}
.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
  border-radius: 12px;
  background: var(--surface);
}
.row,
label,
figure {
  display: flex;
  align-items: center;
  gap: 8px;
}
.spread {
  justify-content: space-between;
}
.entry,
.faults {
  display: grid;
  gap: 6px;
  padding-top: 12px;
  border-top: 1px solid var(--line);
  white-space: pre-line;
}
.faults {
  grid-template-columns: 1fr 1fr;
  grid-auto-rows: 1fr;
  gap: 0 8px;
  margin-top: auto;
  accent-color: var(--danger);
}

button,
input,
select {
  padding: 3px 6px;
  border: 1px solid var(--line);
  border-radius: 6px;
  background: var(--page);
  color: var(--text);
  font: inherit;
}
input[type="number"] {
  width: 58px;
  min-width: 0;
  appearance: textfield;
  text-align: end;
}
input::-webkit-inner-spin-button {
  display: none;
}
button {
  padding: 6px 12px;
  background: var(--line);
  cursor: pointer;
}
button:hover {
  filter: brightness(1.15);
}
button:disabled {
  opacity: 0.4;
  cursor: default;
}

.outlets {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: 10px 8px;
}
.outlet {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 6px;
}
.outlet button {
  display: grid;
  align-content: center;
  width: 100%;
  height: 54px;
  padding: 4px;
  background: var(--off);
  color: #fdf6e3;
}
.outlet button span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.outlet [aria-pressed="true"] {
  background: var(--on);
  color: var(--dark);
}

.badge {
  padding: 2px 10px;
  border-radius: 12px;
  font-size: 12px;
  white-space: nowrap;
}
.primary,
[aria-pressed="true"] {
  background: var(--primary);
  color: var(--dark);
}
.success {
  background: var(--success);
  color: var(--dark);
}
.danger,
[role="alert"] {
  background: var(--danger);
  color: #fff;
}
[role="alert"] {
  position: fixed;
  inset: auto 24px 24px;
  z-index: 1;
  padding: 12px 16px;
  border-radius: 8px;
}

figure img {
  width: 112px;
  height: 112px;
  border-radius: 6px;
}
figcaption {
  display: grid;
  padding-inline-start: 4px;
  overflow-wrap: anywhere;
}
