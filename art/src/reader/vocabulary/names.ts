// Names that can be told without a capital letter, and capitalised words that name nobody.
import type { Gender } from '../../cast/roles';
import { wordSet } from './qualities';

const USUALLY: Record<Gender, ReadonlySet<string>> = {
  she: wordSet(`abigail aisha alice amelia amy anita anna ava bella charlotte chloe daisy ella ellie elsa emily emma
    evie fatima freya grace hannah holly isabella isla jane jessica kate katie layla lily lola lucy
    maria mary maya meena megan mia millie molly nina olivia poppy priya rosie ruby sara sarah sofia
    sophia sophie zara zoe abena achieng adaeze akinyi amina ananya anjali asha ayesha chipo deepa divya esther fatuma
    gauri geeta gita halima kavya lakshmi leela lerato lindiwe meera naledi nandi neema neha ngozi nisha
    nomsa pooja radha rani rehema riya ruth seema shanti sita sunita tara thandi wanjiru zainab zodwa`),
  he: wordSet(`adam ahmed alfie ali archie arthur ben bob daniel david dylan ethan finn fred freddie george harry
    henry jack jacob jake james joe john joseph josh leo liam lucas luke max michael mohammed muhammad
    noah oliver ollie omar oscar paul peter ravi ryan theo thomas tim tom tommy william abdul abebe amit anil arjun babu bongani chidi
    emeka gopal hassan ibrahim imran juma kabir kamau kofi kwame mandla manu mohan musa odongo okello
    otieno rahul raj raju ramu rohan rohit samuel sipho sunil suresh thabo themba tunde vijay vusi yusuf`),
};
const EITHER = wordSet('alex charlie frankie jamie jo kai riley sam');

export const usualGender = (name: string): Gender | undefined =>
  (['she', 'he'] as const).find((gender) => USUALLY[gender].has(name));

export const isFirstName = (word: string): boolean =>
  EITHER.has(word) || usualGender(word) !== undefined;

/** Ordinary words that are names too, given a capital. */
export const WORDS_AS_NAMES = wordSet(
  'blessing charity faith gift hope innocent joy lucky mark mercy patience precious rose',
);

export const NOT_PEOPLE = wordSet(
  `monday tuesday wednesday thursday friday saturday sunday january february april june july august
  september october november december god africa african america american asia australia britain
  british canada china chinese delhi england english ethiopia europe france french ghana hindi india
  indian ireland italy japan kenya kenyan london mexico mumbai nigeria pakistan paris scotland spain
  spanish tanzania uganda angola bangalore bangladesh bengal botswana brazil cameroon chennai congo
  germany goa gujarat himalayas johannesburg kampala kannada karnataka kashmir kerala kiswahili kolkata
  lagos lesotho malawi mali marathi mombasa mozambique nairobi namibia nepal nile portugal punjab
  rajasthan russia rwanda senegal somalia soweto sudan swahili tamil xhosa zambia zimbabwe zulu
  easter eid holi pongal ramadan`,
);
