// Words that say what someone is ("granny", "pirate", "hare"), and the look that each implies.
import type { Look } from './look';

export type Gender = 'she' | 'he';

export interface Role extends Partial<Look> {
  /** The role's usual name: the first of its words. */
  name: string;
  gender?: Gender;
}

type Traits = Omit<Role, 'name'>;

const woman: Traits = { kind: 'grown_up', gender: 'she' };
const man: Traits = { kind: 'grown_up', gender: 'he' };
const grownUp: Traits = { kind: 'grown_up' };

const ROLES: Record<string, Traits> = {
  'girl daughter granddaughter niece': { kind: 'child', gender: 'she' },
  'boy son grandson nephew': { kind: 'child', gender: 'he', outfit: 'stripes' },
  'sister sis didi akka': { kind: 'child', gender: 'she' },
  'brother bro bhaiya': { kind: 'child', gender: 'he' },
  'child kid pupil student classmate learner teenager youth grandchild': { kind: 'child' },
  'friend cousin twin sibling': { kind: 'child' },
  'player footballer goalkeeper goalie striker defender': { kind: 'child', outfit: 'football' },
  'baby toddler': { kind: 'baby' },
  'mother mum mom mummy mommy mama mamma mam amma ma maa stepmother': woman,
  'father dad daddy papa appa baba stepfather': man,
  'aunt auntie aunty': woman,
  uncle: man,
  wife: woman,
  husband: man,
  'woman lady mrs madam midwife': { ...woman, outfit: 'tunic' },
  'man mr sir guy gentleman': man,
  parent: grownUp,
  'human traveller traveler tourist owner leader president mayor priest customer passenger':
    grownUp,
  'artist painter singer musician dancer actor drummer storyteller': {
    ...grownUp,
    extras: ['scarf'],
  },
  'coach referee': { ...grownUp, outfit: 'football' },
  'ninja spy': { outfit: 'bolt', extras: ['scarf'] },
  ballerina: { gender: 'she', hair: 'bun', outfit: 'heart' },
  'person adult neighbour neighbor villager visitor guest stranger driver': grownUp,
  'grandma granny grandmother gran nan nana nani dadi ajji gogo paati nanny': {
    kind: 'grandparent',
    gender: 'she',
    hair: 'bun',
    outfit: 'heart',
    extras: ['glasses'],
  },
  'grandpa grandad granddad grandfather grampa thatha thaatha ajja dada grandparent elder': {
    kind: 'grandparent',
    gender: 'he',
    extras: ['beard'],
  },
  'teacher principal headteacher headmaster librarian': { ...grownUp, extras: ['glasses'] },
  'doctor dr vet dentist scientist professor': { ...grownUp, outfit: 'doctor' },
  nurse: { ...grownUp, outfit: 'doctor' },
  'farmer gardener shepherd herder zookeeper': {
    ...grownUp,
    outfit: 'dungarees',
    extras: ['sun_hat'],
  },
  'explorer hunter fisherman cowboy ranger': { ...man, outfit: 'tunic', extras: ['sun_hat'] },
  'builder carpenter mechanic worker woodcutter': {
    ...grownUp,
    outfit: 'dungarees',
    extras: ['cap'],
  },
  'chef baker shopkeeper seller waiter barber tailor potter servant maid merchant trader butcher': {
    ...grownUp,
    outfit: 'apron',
  },
  'police policeman policewoman officer guard pilot postman detective soldier': {
    ...grownUp,
    outfit: 'shirt',
    extras: ['cap'],
  },
  'firefighter fireman': { ...grownUp, outfit: 'raincoat', extras: ['cap'] },
  'thief robber burglar villain baddy baddie': {
    ...man,
    skin: 'peach',
    outfit: 'stripes',
    extras: ['cap'],
  },
  'chief headman': { ...man, outfit: 'tunic', extras: ['beard', 'cape'] },
  'king emperor raja': { ...man, outfit: 'robe', extras: ['crown', 'beard', 'cape'] },
  'queen empress': { ...woman, outfit: 'gown', extras: ['crown', 'cape'] },
  prince: { gender: 'he', outfit: 'star', extras: ['crown', 'cape'] },
  princess: { gender: 'she', outfit: 'gown', extras: ['crown'] },
  'knight warrior': { outfit: 'armour', extras: ['cape'] },
  'wizard magician sorcerer': {
    kind: 'grandparent',
    gender: 'he',
    outfit: 'robe',
    extras: ['wizard_hat', 'beard'],
  },
  witch: { ...woman, skin: 'green', hair: 'long', outfit: 'robe', extras: ['wizard_hat'] },
  'fairy pixie angel': { kind: 'child', gender: 'she', outfit: 'heart', extras: ['wings'] },
  'elf gnome dwarf': { kind: 'child', outfit: 'spots', extras: ['wizard_hat'] },
  'pirate sailor captain': { outfit: 'stripes', extras: ['pirate_hat'] },
  'astronaut spaceman': { outfit: 'spacesuit' },
  'superhero hero superman supergirl spiderman batman': { outfit: 'bolt', extras: ['cape'] },
  clown: { ...grownUp, hair: 'curls', hairColor: 'pink', outfit: 'spots', extras: ['bow'] },
  'fox vixen jackal': { kind: 'fox' },
  dragon: { kind: 'dragon' },
  'rabbit bunny': { kind: 'rabbit' },
  hare: { kind: 'rabbit', skin: 'brown' },
  animals: { kind: 'bear' },
  bear: { kind: 'bear' },
  'cat kitten kitty': { kind: 'cat' },
  'dog puppy pup doggy': { kind: 'dog' },
  koala: { kind: 'bear', skin: 'grey' },
  'boar warthog': { kind: 'pig', skin: 'brown' },
  santa: { kind: 'grandparent', gender: 'he', outfit: 'stripes', extras: ['beard', 'cape'] },
  unicorn: { kind: 'unicorn' },
  'robot android': { kind: 'robot' },
  'lion lioness': { kind: 'lion' },
  'monkey ape chimp chimpanzee baboon': { kind: 'monkey' },
  'dinosaur dino': { kind: 'dinosaur' },
  'mouse rat': { kind: 'mouse' },
  'hamster gerbil': { kind: 'mouse', skin: 'golden' },
  elephant: { kind: 'elephant' },
  panda: { kind: 'panda' },
  tiger: { kind: 'tiger' },
  'frog toad': { kind: 'frog' },
  'pig piglet piggy': { kind: 'pig' },
  wolf: { kind: 'wolf' },
  hyena: { kind: 'wolf', skin: 'honey', extras: ['freckles'] },
  bird: { kind: 'bird' },
  'duck duckling chick': { kind: 'bird', skin: 'golden' },
  'chicken hen': { kind: 'bird', skin: 'white' },
  owl: { kind: 'owl' },
  penguin: { kind: 'penguin' },
  'alien martian': { kind: 'alien' },
  'monster beast creature pokemon': { kind: 'monster' },
  giant: { ...man, outfit: 'tunic', extras: ['beard'] },
  vampire: { outfit: 'shirt', extras: ['cape'] },
  'troll ogre goblin zombie hulk': { kind: 'monster', skin: 'green' },
  yeti: { kind: 'monster', skin: 'white' },
};

export const ROLE_BY_WORD: ReadonlyMap<string, Role> = new Map(
  Object.entries(ROLES).flatMap(([list, traits]) => {
    const words = list.split(' ');
    const role: Role = { ...traits, name: words[0] ?? list };
    return words.map((word) => [word, role] as const);
  }),
);
