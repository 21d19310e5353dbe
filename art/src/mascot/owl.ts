// The owl, who asks the app's questions and sits on its icon. Drawn on a 100 by 102 grid.

const eye = (x: number): string =>
  `<circle cx="${x}" cy="39" r="17" fill="#fff"/><circle cx="${x + 2}" cy="39" r="8.5" fill="#2E2150"/><circle cx="${x + 5}" cy="35.5" r="3" fill="#fff"/>`;

export const OWL = `
<path d="M38 92v5M62 92v5" stroke="#F59A23" stroke-width="7" stroke-linecap="round"/>
<path d="M80 62Q98 52 97 34Q82 38 76 50ZM18 52Q2 66 12 84Q24 76 24 60Z" fill="#6141CC"/>
<path d="M18 6Q30 8 36 14Q50 10 64 14Q70 8 82 6Q86 30 85 58Q84 94 50 94T15 58Q14 30 18 6Z" fill="#8B6DEB"/>
<ellipse cx="50" cy="75" rx="22" ry="17" fill="#E7DEFF"/>
<path d="M39 72q4 5 8 0M53 72q4 5 8 0M46 81q4 5 8 0" fill="none" stroke="#8B6DEB" stroke-width="2.2" stroke-linecap="round"/>
${eye(35)}${eye(65)}
<circle cx="24" cy="57" r="5" fill="#FF9DB4"/><circle cx="76" cy="57" r="5" fill="#FF9DB4"/>
<path d="M44 50Q50 45 56 50L50 60Z" fill="#FFB020"/>`;
