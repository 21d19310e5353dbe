// How each genre and theme looks.

export const genreLooks = {
  fairy_tale: { icon: 'noto:castle', tint: 'blush', cover: '#BE2853' },
  adventure: { icon: 'noto:world-map', tint: 'peach', cover: '#3B3C9E' },
  mystery: { icon: 'noto:magnifying-glass-tilted-left', tint: 'lilac', cover: '#8A3AA6' },
  space: { icon: 'noto:rocket', tint: 'sky', cover: '#2463B5' },
  animals: { icon: 'noto:lion', tint: 'mint', cover: '#0A6F6B' },
  funny: { icon: 'noto:zany-face', tint: 'butter', cover: '#B8431A' },
} as const;

export const themeLooks = {
  friendship: { icon: 'noto:two-hearts', tint: 'butter' },
  courage: { icon: 'noto:shield', tint: 'sky' },
  magic: { icon: 'noto:magic-wand', tint: 'blush' },
  nature: { icon: 'noto:deciduous-tree', tint: 'mint' },
  family: { icon: 'noto:house-with-garden', tint: 'peach' },
  discovery: { icon: 'noto:telescope', tint: 'lilac' },
} as const;
