:root {
  color-scheme: light dark;
  --background-start: #fedfce;
  --background-end: #fff5e8;
  --surface: #ffffff;
  --surface-muted: #f7eee6;
  --text: #33261c;
  --text-muted: #6b5a4c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background-start: #2d1b0e;
    --background-end: #1a130e;
    --surface: #33261d;
    --surface-muted: #40312a;
    --text: #fff6ee;
    --text-muted: #c9b8a8;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: space-between;
  gap: 24px;
  min-height: 100dvh;
  padding: 24px 16px;
  background: linear-gradient(var(--background-start), var(--background-end)) var(--background-end);
  color: var(--text);
  font:
    1rem/1.4 Roboto,
    system-ui,
    sans-serif;
  text-align: center;
  overflow-wrap: anywhere;
}

header {
  font-size: 1.375rem;
  font-weight: 900;
}

main {
  display: grid;
  gap: 24px;
  width: 100%;
  max-width: 24rem;
}

svg {
  width: clamp(96px, 40vh - 130px, 208px);
  margin-inline: auto;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.3;
  text-wrap: balance;
}

h1 small {
  display: block;
  color: var(--text-muted);
  font-size: 1rem;
  font-weight: 400;
}

h2 {
  font-size: 1rem;
}

hgroup {
  display: grid;
  gap: 8px;
}

p {
  text-wrap: balance;
}

b {
  white-space: nowrap;
}

p,
footer {
  color: var(--text-muted);
}

section,
footer {
  font-size: 0.875rem;
}

section {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 18px;
  background: var(--surface);
}

code {
  margin-top: 4px;
  padding: 12px 8px;
  border-radius: 12px;
  background: var(--surface-muted);
  font:
    min(0.875rem, 3.75vw) / 1.45 ui-monospace,
    monospace;
  -webkit-user-select: all;
  user-select: all;
}

.button {
  padding: 16px;
  border-radius: 16px;
  background: linear-gradient(135deg, #f7ba53, #f7a053);
  color: #3a2410;
  font-weight: 700;
  text-decoration: none;
}

.button:active {
  transform: scale(0.97);
}

.button:focus-visible {
  outline: 3px solid var(--text);
  outline-offset: 3px;
}
