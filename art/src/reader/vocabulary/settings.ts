// Words that say where and when a page happens.
import type { Hardship, Place, TimeOfDay, Weather } from '../../scenery/places';
import { wordSet } from './qualities';

/** An emoji for the place, the words that name it, and words that only suggest it. */
// prettier-ignore
export const PLACE_WORDS: Record<Place, readonly [emoji: string, names: string, hints: string]> = {
  meadow: ['🌼', 'meadow field pasture hill countryside valley grassland hillside', 'grass picnic outside kite butterfly path footpath rainbow'],
  forest: ['🌲', 'forest woods woodland grove thicket', 'tree wolf bear fox owl camp camping tent hunt hunting hunter mushroom branch nest firewood'],
  beach: ['🏖️', 'beach seaside shore seashore island coast bay', 'sand sandcastle sand_castle shell seashell holiday pirate'],
  castle: ['🏰', 'castle palace kingdom tower fort?', 'knight princess prince'],
  garden: ['🏡', 'garden yard backyard orchard house cottage compound courtyard verandah veranda porch lawn doorstep', 'flower seed plant gate fence neighbour gardener bee treehouse trampoline'],
  park: ['🛝', 'park? playground', 'swing slide seesaw'],
  farm: ['🚜', 'farm barn farmyard stable? kraal shamba plantation cowshed pigsty henhouse coop ranch', 'scarecrow farmer tractor crop harvest maize hay plough soil farming hoe sow weeding shepherd herder'],
  village: ['🛖', 'village hut homestead', 'villager chief community headman well borehole granary'],
  town: ['🏙️', 'town city street neighbourhood neighborhood station airport township slum pavement', 'bank traffic police office building'],
  road: ['🛣️', 'road highway motorway lane', 'journey travel drive driver'],
  market: ['🧺', 'market bazaar stall marketplace', 'sell sold selling seller customer vendor hawker trader'],
  fair: ['🎪', 'fair? fun_fair funfair circus carnival festival mela theme_park', 'clown'],
  pitch: ['⚽', 'pitch stadium football_field playing_field soccer_field sports_day', 'football soccer goal team cricket netball goalkeeper goalie footy penalty dribble coach race referee batsman bowler wicket'],
  zoo: ['🦒', 'zoo', 'zookeeper'],
  jungle: ['🌴', 'jungle rainforest swamp', 'monkey tiger parrot vine dinosaur snake'],
  savanna: ['🦓', 'savanna savannah safari plains veld game_park national_park game_reserve', 'africa lion hyena hare'],
  desert: ['🏜️', 'desert dune oasis egypt', 'pyramid cactus'],
  mountains: ['⛰️', 'mountain cliff peak', 'eagle volcano hike'],
  snow: ['❄️', 'arctic antarctica north_pole south_pole iceberg snow', 'igloo winter ice snowman penguin sledge ski frozen yeti snowing snowy snowed snowball santa'],
  river: ['🏞️', 'river lake pond stream waterfall riverbank dam waterhole water_hole watering_hole lagoon creek brook canal marsh lakeside riverside', 'bridge frog fishing fisherman swim swam swimming splash water'],
  pool: ['🏊', 'pool swimming_pool water_park swimming_lesson', 'armband lifeguard'],
  sweetland: ['🍭', 'candyland candy_land sweet_land sweetie_land chocolate_land chocolate_factory', ''],
  blockland: ['🎮', 'in_minecraft into_minecraft in_roblox into_roblox into_the_game inside_the_game', 'pickaxe'],
  sea: ['🌊', 'sea ocean', 'sail sailed sailing sailor waves'],
  sky: ['☁️', '', 'sky cloud plane aeroplane airplane'],
  space: ['🪐', 'space planet mars galaxy universe on_the_moon to_the_moon', 'alien astronaut comet'],
  underwater: ['🐠', 'underwater under_water under_the_sea under_the_water seabed reef', 'coral seaweed submarine'],
  cave: ['🦇', 'cave cavern tunnel dungeon underground lair cellar', 'den crystal'],
  spaceship: ['🚀', 'space_station cockpit laboratory lab', ''],
  bedroom: ['🛏️', 'bedroom bed cot', 'pillow blanket pyjamas bedtime sleepover woke wake teddy doll'],
  home: ['🏠', 'home room living_room lounge indoors attic upstairs downstairs apartment sitting_room dining_room orphanage', 'pet hamster door chore chimney sofa couch television tv birthday floor window toy chair'],
  kitchen: ['🍳', 'kitchen restaurant cafe canteen mcdonalds', 'oven fridge stove cook cooked cooking bake baked breakfast dinner supper table chef'],
  bathroom: ['🛁', 'bathroom bath bathtub tub', 'shower soap toothbrush towel toilet shampoo'],
  classroom: ['🏫', 'school classroom class nursery kindergarten', 'teacher lesson pupil student blackboard desk exam maths math science mathematics alphabet classmate principal headmaster headteacher'],
  library: ['📚', 'library bookshop museum', 'librarian'],
  shop: ['🏪', 'shop store? supermarket mall bakery toyshop', 'buy bought shopping shopkeeper'],
  hospital: ['🏥', 'hospital clinic dispensary health_centre', 'doctor nurse dentist medicine injection'],
  castle_hall: ['👑', 'throne throne_room ballroom great_hall', 'king queen emperor'],
  theatre: ['🎭', 'theatre theater stage concert cinema disco', 'audience ballet movie'],
};

/** Where "in" or "inside" one of these leads. */
export const INTERIORS: ReadonlyMap<string, Place> = new Map([
  ['house', 'home'],
  ['cottage', 'home'],
  ['palace', 'castle_hall'],
  ['spaceship', 'spaceship'],
]);

/** Hints that count only beside another word for the same place. */
export const FAINT_HINTS = wordSet(
  'sand holiday shell water ice bank building office africa den crystal soap towel blanket waves race exam',
);

export const HARDSHIP_WORDS: Record<Hardship, string> = {
  drought: 'drought famine parched dried_up dry_season no_rain hot_and_dry',
  flood: 'flood flooded flooding floodwater tsunami',
  fire: 'wildfire bushfire forest_fire bush_fire on_fire caught_fire fire_spread ablaze in_flames burnt_down burned_down',
};

export const TIME_WORDS: Record<TimeOfDay, string> = {
  day: 'noon midday afternoon daytime sunny sunshine',
  dawn: 'morning dawn sunrise daybreak',
  dusk: 'sunset evening dusk twilight',
  night:
    'night tonight midnight nighttime bedtime goodnight moonlight moonlit dark darkness starry spooky haunted halloween trick_or_treat trick_or_treating ghost vampire firework',
};

export const WEATHER_WORDS: Record<Exclude<Weather, 'clear'>, string> = {
  cloudy: 'cloudy gloomy',
  rain: 'rain rainy raindrop drizzle puddle downpour hail raincloud monsoon',
  storm: 'storm stormy thunder lightning thunderstorm cyclone',
  snow: 'snow snowy blizzard snowflake',
  wind: 'wind windy breeze gale autumn',
  fog: 'fog foggy mist misty',
  rainbow: 'rainbow',
};
