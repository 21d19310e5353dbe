@font-face {
  font-family: Fredoka;
  src: url(/fonts/heading.ttf);
  font-display: swap;
}
@font-face {
  font-family: Lexend;
  src: url(/fonts/body.ttf);
  font-display: swap;
}
:root {
  --ink: #2e2150;
  --soft: #5d5279;
  --edge: #8f84ab;
  --line: #dfdce9;
  --teal: #0a6f6b;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: #f6f3ee;
  color: var(--ink);
  font:
    16px/1.5 Lexend,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
h3,
strong,
button,
.button {
  font-family: Fredoka, system-ui, sans-serif;
  font-weight: 500;
}
h1 {
  font-size: 34px;
  line-height: 1.15;
}
h2 {
  font-size: 22px;
}
h3,
strong {
  font-size: 19px;
}
svg {
  flex: none;
  width: 24px;
  height: 24px;
}
a {
  color: var(--teal);
}
:focus-visible {
  outline: 3px solid #6141cc;
  outline-offset: 2px;
}
header {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: center;
  padding: 12px 16px;
  background: #251c5c;
  color: #fff;
  font-size: 15px;
}
header svg {
  color: #ffc933;
}
main {
  display: grid;
  gap: 16px;
  max-width: 720px;
  margin: 0 auto;
  padding: 32px 16px 48px;
}
.card {
  display: grid;
  gap: 12px;
  padding: 20px;
  border: 1px solid var(--line);
  border-radius: 20px;
  background: #fff;
}
.stack {
  display: grid;
  gap: 10px;
}
.stack + .stack.ruled {
  border-top: 1px solid var(--line);
  padding-top: 12px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
}
.grow {
  flex: 1;
  min-width: 0;
}
.hint {
  display: block;
  color: var(--soft);
  font:
    14px/1.45 Lexend,
    system-ui,
    sans-serif;
}
button,
.button {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 16px;
  border: 1px solid var(--edge);
  border-radius: 14px;
  background: #fff;
  color: inherit;
  font-size: 18px;
  text-decoration: none;
  cursor: pointer;
}
button:hover,
.button:hover {
  background: #e6f5f1;
}
button.main,
.button.main,
button[aria-pressed='true'] {
  border-color: var(--teal);
  background: var(--teal);
  color: #fff;
}
button.main,
.button.main {
  min-height: 56px;
  font-size: 20px;
}
button.choice,
.button.choice {
  gap: 14px;
  justify-content: start;
  width: 100%;
  padding: 12px 14px;
  text-align: start;
}
.disc {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 50%;
  background: #e7deff;
}
.choice:nth-of-type(3n + 2) .disc {
  background: #ffdcc0;
}
.choice:nth-of-type(3n) .disc {
  background: #c8f0da;
}
.chip {
  flex: none;
  padding: 4px 12px;
  border-radius: 999px;
  background: #ffebad;
  color: #6b4200;
  font-size: 16px;
}
input {
  width: 100%;
  min-height: 52px;
  padding: 0 14px;
  border: 1px solid var(--edge);
  border-radius: 14px;
  color: inherit;
  font: inherit;
}
pre {
  font: inherit;
  white-space: pre-wrap;
}
@media (max-width: 480px) {
  .choice:has(.chip) .disc {
    display: none;
  }
}
