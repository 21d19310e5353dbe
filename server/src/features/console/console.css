:root {
  --ink: #2e2150; --soft: #5d5279; --edge: #8f84ab; --line: #dfdce9; --ground: #f6f3ee;
  --night: #251c5c; --grape: #6141cc; --teal: #0a6f6b; --berry: #961b40; --sun: #ffc933;
  --lilac: #e7deff; --sky: #c6e9fc; --mint: #c8f0da; --blush: #ffd9e0; --butter: #ffebad; --peach: #ffdcc0;
}
* { box-sizing: border-box; }
body { margin: 0; background: var(--ground); color: var(--ink); font: 16px/1.5 ui-rounded, system-ui, sans-serif; overflow-wrap: anywhere; }
:focus-visible { outline: 3px solid var(--edge); outline-offset: 2px; }
h1, h2, h3, p, blockquote { margin: 0; }
h1 { font-size: 1.75rem; letter-spacing: -0.02em; }
h2 { font-size: 1.05rem; }
a[href] { color: var(--grape); }
mark { padding: 0 3px; border-radius: 4px; background: var(--butter); color: inherit; box-shadow: 0 2px var(--sun); }
.quiet { color: var(--soft); font-size: 0.875rem; }
.error { color: var(--berry); font-weight: 600; }

header { display: flex; flex-wrap: wrap; align-items: center; gap: 12px 40px; padding: 14px max(20px, 50% - 540px); background: var(--night); color: white; }
.brand { font-weight: 700; line-height: 1.25; }
.brand span { display: block; font-size: 0.875rem; font-weight: 400; }
nav { display: flex; flex: auto; flex-wrap: wrap; gap: 4px; }
nav a[href] { padding: 12px 16px; border-radius: 24px; color: inherit; text-decoration: none; }
nav a:hover, nav a[aria-current] { background: #ffffff26; }
.count { padding: 1px 8px; border-radius: 12px; background: var(--sun); color: var(--ink); font-size: 0.875rem; font-weight: 700; }
header form { display: flex; align-items: center; gap: 16px; }
header .quiet { color: var(--lilac); }
header button { background: none; color: inherit; }

main, .case > *, .card, .alone form { display: grid; align-content: start; gap: 14px; }
main { max-width: 1120px; margin: auto; padding: 32px 20px 64px; }
main.alone { max-width: 440px; padding-top: 16vh; }
.card { margin: 0; padding: 22px; border: 1px solid var(--line); border-radius: 18px; background: white; }
.empty { padding: 56px 22px; color: var(--soft); text-align: center; }
.more { justify-self: center; padding: 12px; }

button, input { min-height: 48px; padding: 0 18px; border: 1px solid var(--edge); border-radius: 12px; background: white; color: var(--ink); font: inherit; }
button, label { font-weight: 600; }
button { cursor: pointer; }
button:hover { filter: brightness(0.94); }
button.primary { border-color: var(--teal); background: var(--teal); color: white; }
button.danger { border-color: var(--berry); color: var(--berry); }
label { margin-bottom: -8px; }

.chips { display: flex; flex-wrap: wrap; gap: 6px; }
.chip { padding: 3px 12px; border-radius: 14px; background: var(--lilac); font-size: 0.875rem; font-weight: 600; }
.chip.held { background: var(--butter); color: #6b4200; }
.chip.good { background: var(--mint); color: #0b5a3c; }
.chip.bad { background: var(--blush); color: var(--berry); }

.cases { gap: 0; padding: 0; overflow: hidden; list-style: none; }
.cases li + li, td { border-top: 1px solid var(--line); }
.cases a[href] { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 18px; padding: 14px 22px; color: inherit; text-decoration: none; outline-offset: -4px; }
.cases a:hover { background: #faf8ff; }
.kind { width: 96px; padding: 12px 0; border-radius: 12px; background: var(--sky); font-size: 0.875rem; font-weight: 600; text-align: center; }
.kind, .reason { text-transform: capitalize; }
.kind.comment { background: var(--peach); }
.kind.profile { background: var(--lilac); }
.kind.picture { background: var(--mint); }
.headline { display: grid; flex: 1 1 180px; justify-items: start; }
.headline bdi { font-weight: 600; }

table.card { display: table; padding: 6px 22px; border-spacing: 0; }
th, td { padding: 12px 16px 12px 0; text-align: start; }

.case { display: flex; flex-wrap: wrap; align-items: start; gap: 20px; }
.case > div { flex: 99 1 480px; }
.side { flex: 1 1 320px; }
.title { font-size: 1.5rem; }
.words { font-size: 1.125rem; white-space: pre-wrap; }
blockquote { padding: 18px 22px; border-radius: 18px 18px 18px 4px; background: var(--ground); }
.page { display: grid; grid-template-columns: repeat(auto-fit, minmax(240px, 1fr)); align-items: start; gap: 20px; padding-top: 16px; border-top: 1px solid var(--line); }
img, svg { width: 100%; aspect-ratio: 4 / 3; border-radius: 12px; background: var(--line); }

@media (width < 480px) {
  nav a[href] { padding-inline: 6px; font-size: 0.875rem; }
  header button { flex: none; }
}
