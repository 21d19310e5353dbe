// Words for what someone does and feels. Regular endings (-s, -ed, -ing) need no entry.
import type { Emotion } from '../../cast/look';

/** Most pictorial first: of several things that someone does on a page, the earliest here is drawn. */
export const ACTION_WORDS = {
  wake: 'wake woke awake awoke',
  sleep: 'sleep slept asleep nap snore slumber doze to_bed',
  lie: 'in_bed in_my_bed in_her_bed in_his_bed lay_down lie_down lying_down lies_down',
  blaze: 'breathe_fire breathes_fire breathed_fire breathing_fire blew_fire',
  juggle: 'juggle juggler',
  conjure: 'cast_a_spell abracadabra did_magic',
  ride: 'ride rode ridden drive drove gallop cycle pedal sail rowed rowing',
  swim: 'swim swam swum dive splash paddle',
  fly: 'fly flew flown soar float glide zoom',
  hug: 'hug cuddle embrace kiss snuggle',
  wash: 'wash bathe scrub bath',
  read: 'read study',
  eat: 'eat ate eaten munch gobble chew taste nibble swallow graze devour peck slurp',
  drink: 'drink drank sip gulp',
  cook: 'cook bake stir boil fry roast knead grind chop peel',
  dance: 'dance twirl spin spun celebrate sway',
  kick: 'kick score dribble',
  climb: 'climb',
  sing: 'sing sang sung hum chant',
  paint: 'paint draw drew',
  write: 'write wrote scribble',
  dig: 'dig dug plant bury plough harvest sow sowed weeding cultivate',
  sweep: 'sweep swept clean tidy',
  build: 'build built fix mend repair construct carve',
  fish: 'fishing fished',
  hide: 'hide hid hidden peek peep',
  fall: 'fall fell tumble slip tripped stumble collapse fainted',
  jump: 'jump leap leapt hop bounce pounce sprang skip backflip cartwheel gymnastics somersault exercise',
  flee: 'flee fled escape ran_away run_away running_away runs_away ran_off',
  run: 'run ran race chase rush hurry dash sprint jog scurry scamper',
  play: 'play',
  sit: 'sit sat rest wait relax kneel knelt squat crouch seated',
  wear: 'wear wore put_on tried_on',
  hold: 'hold held carry find found take took pick give gave bring brought buy bought grab catch caught get got has had have open show throw threw sell sold fetch lift pull push pour put pack use make made share feed fed win won steal stole collect gather pluck snatch receive offer borrow clutch drag handed count tied toss choose chose',
  wave: 'wave hello hi goodbye bye greet welcome meet met',
  walk: 'walk went go goes march wander follow explore travel hike creep crept tiptoe came come return visit stroll headed heading arrive enter crawl sneak roam approach trudge limp',
  look: 'look see saw seen watch spot notice point search stare gaze peer glance observe admire examine discover',
  talk: 'say said tell told ask talk shout call whisper answer reply speak spoke explain thank beg declare repeat warn promise agree suggest announce exclaim discuss advise invite insist mutter chat boast plead teach taught pray',
} as const;

export type Action = keyof typeof ACTION_WORDS;
export const ACTIONS = Object.keys(ACTION_WORDS) as Action[];

export const FEELING_WORDS: Record<Emotion, string> = {
  happy:
    'happy happily glad smile laugh cheer excited joy delighted hooray yay enjoy pleased grin thrilled cheerful clap relieved fun won love rejoice happiness joyful joyfully overjoyed grateful thankful chuckle beam congratulate fell_in_love',
  sad: 'sad sadly cry tears sob weep wept unhappy lonely upset sorry sick ill hurt miserable pain sadness died tired hungry thirsty cough sneeze fever bored embarrassed ashamed disappointed sigh die dead dying death funeral mourn grief sorrow starve starving suffer weak exhausted injured wounded bleeding ache toothache headache stomachache wail heartbroken homesick guilty',
  brave:
    'brave bravely courage proud bold fearless rescue fight fought battle attack defend determined confident',
  scared:
    'scared scary afraid frightened terrified scream fear worried nervous tremble shiver shocked panic worry frighten horrified terror alarmed startled anxious shriek danger trapped stuck drown lost',
  angry:
    'angry angrily furious mad grumpy annoyed growl roar yell argue quarrel glare shouted_at scold complain grumble moan sulk jealous frown stomp anger rage hate irritated frustrated snarl bully insult',
  curious:
    'curious wonder puzzled confused surprised amazed think thought idea astonished gasp surprise ponder',
  silly: 'silly funny giggle joke tickle cheeky naughty goofy mischief mischievous prank',
};
