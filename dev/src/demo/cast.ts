// The characters of the demo's stories.
import type { Character, Emotion, Look } from '@storytelling/art/cast/look';

function character(name: string, age: number, emotion: Emotion, look: Partial<Look>): Character {
  const plain = { kind: 'child', hair: 'short', hairColor: 'black', outfit: 'none', extras: [] };
  return { name, age, emotion, look: { ...plain, ...look } };
}

export const pip = character('Pip', 7, 'brave', {
  skin: 'caramel',
  hair: 'puffs',
  outfit: 'raincoat',
});
export const fig = character('Fig', 4, 'curious', {
  kind: 'fox',
  skin: 'orange',
  extras: ['scarf'],
});
export const ember = character('Ember', 300, 'silly', { kind: 'dragon', skin: 'green' });
export const max = character('Max', 8, 'curious', {
  skin: 'peach',
  hairColor: 'ginger',
  outfit: 'spacesuit',
});
export const bolt = character('Bolt', 2, 'happy', { kind: 'robot', skin: 'blue' });
export const noor = character('Noor', 9, 'curious', {
  skin: 'honey',
  outfit: 'star',
  extras: ['headscarf', 'glasses'],
});
export const juno = character('Juno', 6, 'happy', {
  skin: 'cocoa',
  hair: 'braids',
  outfit: 'heart',
});
export const tembo = character('Tembo', 3, 'brave', { kind: 'elephant', skin: 'grey' });
