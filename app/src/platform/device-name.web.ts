// What the parent's device list calls this browser. The first match wins: each imitates the next.
const BROWSERS = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = {
  iPad: /iPad/,
  iPhone: /iPhone/,
  Android: /Android/,
  Chromebook: /CrOS/,
  Windows: /Windows/,
  Mac: /Mac/,
  Linux: /Linux/,
};

function firstMatch(names: Record<string, RegExp>): string | undefined {
  return Object.entries(names).find(([, mark]) => mark.test(navigator.userAgent))?.[0];
}

export function deviceName(): string | undefined {
  return [firstMatch(BROWSERS), firstMatch(SYSTEMS)].filter(Boolean).join(', ') || undefined;
}
