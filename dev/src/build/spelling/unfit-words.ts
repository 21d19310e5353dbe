// Which words spelling help must never offer. They are left out of the app altogether.
import { createRequire } from 'node:module';
import { cuss } from 'cuss';
import { stemsOf } from './stems';

const naughtyWords: string[] = createRequire(import.meta.url)('naughty-words/en.json');

const words = (list: string): string[] => list.trim().split(/\s+/);

/** Listed by the packages for a slang sense, or caught by a stem, but ordinary in a story. */
const INNOCENT = new Set(
  words(`balls banging chunky crack cracker devil demon god gross guinea nook pansy peck pixie screw
  smack snatch sooty spade spit swallow tinker tinkle trap trots yank butter assess spice spicy
  hooked hooking price test cunning peer pudding scatter stagger tardy`),
);

/** What the packages miss or rate as harmless, from a model's reading of the whole list. */
const ALSO_UNFIT = words(`hell butt naked bra breast virgin erect harem lingerie panties hustler
  urine urinate aroused arouse cigarette cigar tobacco gin vodka whiskey whisky brandy rum booze
  cocktail hangover drunkard opium morphine cannabis overdose stripper mistress lust lewd randy
  raunchy sensual sensuous carnal bosom buttock groin cleavage pubic puberty virile impotent
  impotence hussy wench tart sod midget cripple gypsy savage lunatic imbecile fart turd pimp
  massacre genocide holocaust behead strangle noose slit strangulation asphyxiation homicidal
  manslaughter murderous euthanasia lobotomy bludgeoned impaled flog napalm terrorism bloody
  damnedest hellish screwed screwing humped testes rectal cervical loins thong brassiere negligee
  nakedness foreplay fornication copulation conjugal consummate impregnate penetrate virility frigid
  celibate celibacy chaste chastity bigamy infidelity lover intimacy amorous lascivious voluptuous
  sensuality debauchery depraved depravity deviant harlot innuendo racy sleazy inbred alcohol
  bourbon cognac liqueur sherry scotch drunkenness nicotine junkie stoned addiction ecstasy cretin
  jerk nitwit dunce blockhead weirdo hick infidel heathen leper swarthy`);

const UNFIT_ROOT =
  /sex|porn|erotic|seduc|perver|prostitu|brothel|adulter|promiscu|obscen|contracept|menstru|castrat|circumcis|sadis|masochis|voyeur|virginit|suicid|mutilat|decapitat|dismember|disembowel|intoxicat|alcoholi|amphetamin|idiot|moron|stupid|genital|incest|masturbat/;

const UNFIT = new Set([
  ...Object.keys(cuss).filter((word) => cuss[word] !== 0),
  ...naughtyWords,
  ...ALSO_UNFIT,
]);

export function isUnfit(word: string): boolean {
  if (INNOCENT.has(word)) return false;
  if (UNFIT.has(word) || UNFIT_ROOT.test(word)) return true;
  const stems = stemsOf(word);
  return stems.some((stem) => UNFIT.has(stem)) && !stems.some((stem) => INNOCENT.has(stem));
}
