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
  'child kid pupil student classmate learner teenager youth grandchild orphan schoolchild youngster':
    { kind: 'child' },
  'friend cousin twin sibling playmate pal': { kind: 'child' },
  'player footballer goalkeeper goalie striker defender batsman bowler athlete': {
    kind: 'child',
    outfit: 'football',
  },
  'baby toddler infant newborn': { kind: 'baby' },
  'mother mum mom mummy mommy mama mamma mam amma ma maa stepmother ammi mumma': woman,
  'father dad daddy papa appa baba stepfather abbu': man,
  'aunt auntie aunty chachi mausi': woman,
  uncle: man,
  wife: woman,
  husband: man,
  'woman lady mrs madam midwife widow bride housewife': { ...woman, outfit: 'tunic' },
  'man mr sir guy gentleman bridegroom': man,
  parent: grownUp,
  'human traveller traveler tourist owner leader president mayor priest customer passenger minister lawyer manager landlord moneylender banker clerk imam reporter author poet':
    grownUp,
  'artist painter singer musician dancer actor drummer storyteller acrobat wrestler photographer': {
    ...grownUp,
    extras: ['scarf'],
  },
  'coach referee': { ...grownUp, outfit: 'football' },
  'ninja spy': { outfit: 'bolt', extras: ['scarf'] },
  ballerina: { gender: 'she', hair: 'bun', outfit: 'heart' },
  'person adult neighbour neighbor villager visitor guest stranger driver': grownUp,
  'grandma granny grandmother gran nan nana nani dadi ajji gogo paati nanny ammamma ammachi': {
    kind: 'grandparent',
    gender: 'she',
    hair: 'bun',
    outfit: 'heart',
    extras: ['glasses'],
  },
  'grandpa grandad granddad grandfather grampa thatha thaatha ajja dada grandparent elder ancestor':
    {
      kind: 'grandparent',
      gender: 'he',
      extras: ['beard'],
    },
  'teacher principal headteacher headmaster librarian headmistress tutor': {
    ...grownUp,
    extras: ['glasses'],
  },
  'doctor dr vet dentist scientist professor surgeon pharmacist healer herbalist inventor': {
    ...grownUp,
    outfit: 'doctor',
  },
  nurse: { ...grownUp, outfit: 'doctor' },
  'farmer gardener shepherd herder zookeeper herdsman cowherd goatherd peasant': {
    ...grownUp,
    outfit: 'dungarees',
    extras: ['sun_hat'],
  },
  'explorer hunter fisherman cowboy ranger': { ...man, outfit: 'tunic', extras: ['sun_hat'] },
  'builder carpenter mechanic worker woodcutter plumber electrician engineer miner labourer': {
    ...grownUp,
    outfit: 'dungarees',
    extras: ['cap'],
  },
  'chef baker shopkeeper seller waiter barber tailor potter servant maid merchant trader butcher vendor hawker grocer cobbler weaver sweeper waitress hairdresser':
    {
      ...grownUp,
      outfit: 'apron',
    },
  'police policeman policewoman officer guard pilot postman detective soldier constable inspector watchman conductor':
    {
      ...grownUp,
      outfit: 'shirt',
      extras: ['cap'],
    },
  'firefighter fireman': { ...grownUp, outfit: 'raincoat', extras: ['cap'] },
  'thief robber burglar bandit poacher villain baddy baddie': {
    ...man,
    skin: 'peach',
    outfit: 'stripes',
    extras: ['cap'],
  },
  'chief headman': { ...man, outfit: 'tunic', extras: ['beard', 'cape'] },
  'king emperor raja sultan maharaja pharaoh': {
    ...man,
    outfit: 'robe',
    extras: ['crown', 'beard', 'cape'],
  },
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
  'hare kalulu sungura': { kind: 'rabbit', skin: 'brown' },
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
  'monkey ape chimp chimpanzee baboon langur vervet': { kind: 'monkey' },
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
  'troll ogre goblin demon rakshasa ogress zombie hulk': { kind: 'monster', skin: 'green' },
  yeti: { kind: 'monster', skin: 'white' },
};

export const ROLE_BY_WORD: ReadonlyMap<string, Role> = new Map(
  Object.entries(ROLES).flatMap(([list, traits]) => {
    const words = list.split(' ');
    const role: Role = { ...traits, name: words[0] ?? list };
    return words.map((word) => [word, role] as const);
  }),
);
