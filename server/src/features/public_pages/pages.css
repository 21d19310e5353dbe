* { box-sizing: border-box; }
body { margin: 0; background: #f6f3ee; color: #2e2150; font: 17px/1.6 ui-rounded, system-ui, sans-serif; overflow-wrap: break-word; }
header, nav { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; }
header { padding: 8px max(8px, 50vw - 400px); background: #251c5c; }
header a { display: flex; gap: 6px; align-items: center; min-height: 48px; padding: 0 12px; border-radius: 14px; color: #fff; font-size: 16px; text-decoration: none; }
header a[aria-current], nav a:hover { background: #6141cc; }
header .brand { font-size: 22px; font-weight: 600; }
.brand b { color: #ffc933; }
main { width: min(776px, 100% - 24px); margin: 24px auto 48px; padding: clamp(20px, 5vw, 44px); border: 1px solid #dfdce9; border-radius: 20px; background: #fff; }
h1 { margin: 0 0 12px; font-size: 34px; line-height: 1.2; }
h2 { margin: 32px 0 0; font-size: 22px; line-height: 1.3; }
p, ul { margin: 10px 0; }
li { margin: 6px 0; }
a { color: #0a6f6b; }
table { width: 100%; margin: 8px 0; border-collapse: collapse; font-size: 16px; }
th, td { padding: 10px 16px 10px 0; border-bottom: 1px solid #dfdce9; text-align: start; vertical-align: top; }
form, label { display: grid; gap: 8px; max-width: 440px; margin-top: 12px; font-weight: 600; }
input, button { width: 100%; min-height: 52px; padding: 0 16px; border: 1px solid #8f84ab; border-radius: 14px; color: inherit; font: inherit; }
button { margin-top: 8px; border: 0; background: #0a6f6b; color: #fff; cursor: pointer; }
button.danger { background: #be2853; }
.hint { color: #5d5279; font-size: 15px; }
.warning, .error { padding: 12px 16px; border-radius: 14px; background: #ffebad; color: #6b4200; }
.error { background: #ffd9e0; color: #961b40; }
@media (max-width: 480px) { nav a { padding: 0 8px; font-size: 15px; } }
