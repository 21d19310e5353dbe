// Words for what someone does and feels. Regular endings (-s, -ed, -ing) need no entry.
import type { Emotion } from '../../cast/look';

/** Most pictorial first: of several things that someone does on a page, the earliest here is drawn. */
export const ACTION_WORDS = {
  wake: 'wake woke awake awoke',
  sleep: 'sleep slept asleep nap snore doze to_bed',
  lie: 'in_bed in_my_bed in_her_bed in_his_bed',
  blaze: 'breathe_fire breathes_fire breathed_fire breathing_fire blew_fire',
  juggle: 'juggle juggler',
  conjure: 'cast_a_spell abracadabra did_magic',
  ride: 'ride rode ridden drive drove gallop cycle pedal sail rowed rowing',
  swim: 'swim swam swum dive splash paddle',
  fly: 'fly flew flown soar float glide zoom',
  hug: 'hug cuddle embrace kiss snuggle',
  wash: 'wash bathe scrub bath',
  read: 'read study',
  eat: 'eat ate eaten munch gobble chew taste nibble swallow graze',
  drink: 'drink drank sip gulp',
  cook: 'cook bake stir boil fry',
  dance: 'dance twirl spin spun celebrate',
  kick: 'kick score dribble',
  climb: 'climb',
  sing: 'sing sang sung hum',
  paint: 'paint draw drew',
  write: 'write wrote',
  dig: 'dig dug plant bury plough harvest',
  sweep: 'sweep swept clean tidy',
  build: 'build built fix mend repair',
  fish: 'fishing fished',
  hide: 'hide hid hidden peek peep',
  fall: 'fall fell tumble slip tripped',
  jump: 'jump leap leapt hop bounce skip backflip cartwheel gymnastics somersault exercise',
  flee: 'flee fled escape ran_away run_away',
  run: 'run ran race chase rush hurry dash',
  play: 'play',
  sit: 'sit sat rest wait relax kneel knelt',
  wear: 'wear wore put_on tried_on',
  hold: 'hold held carry find found take took pick give gave bring brought buy bought grab catch caught get got has had have open show throw threw sell sold fetch lift pull push pour put pack use make made share feed fed win won steal stole collect',
  wave: 'wave hello hi goodbye bye greet welcome meet met',
  walk: 'walk went go goes march wander follow explore travel hike creep crept tiptoe came come return visit',
  look: 'look see saw seen watch spot notice point search stare',
  talk: 'say said tell told ask talk shout call whisper answer reply speak spoke explain thank beg declare repeat warn promise agree',
} as const;

export type Action = keyof typeof ACTION_WORDS;
export const ACTIONS = Object.keys(ACTION_WORDS) as Action[];

export const FEELING_WORDS: Record<Emotion, string> = {
  happy:
    'happy happily glad smile laugh cheer excited joy delighted hooray yay enjoy pleased grin thrilled cheerful clap relieved fun won love fell_in_love',
  sad: 'sad sadly cry tears sob weep wept unhappy lonely upset sorry sick ill hurt miserable pain sadness died tired hungry thirsty cough sneeze fever bored embarrassed ashamed disappointed sigh',
  brave: 'brave bravely courage proud bold fearless rescue fight fought battle attack',
  scared:
    'scared scary afraid frightened terrified scream fear worried nervous tremble shiver shocked panic lost',
  angry:
    'angry angrily furious mad grumpy annoyed growl roar yell argue quarrel glare shouted_at scold complain grumble moan sulk jealous frown stomp',
  curious: 'curious wonder puzzled confused surprised amazed think thought idea',
  silly: 'silly funny giggle joke tickle cheeky naughty goofy',
};
