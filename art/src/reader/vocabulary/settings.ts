// Words that say where and when a page happens.
import type { Place, TimeOfDay, Weather } from '../../scenery/places';

/** An emoji for the place, the words that name it, and words that only suggest it. */
// prettier-ignore
export const PLACE_WORDS: Record<Place, readonly [emoji: string, names: string, hints: string]> = {
  meadow: ['🌼', 'meadow field pasture hill countryside valley grassland', 'grass picnic outside kite butterfly rainbow'],
  forest: ['🌲', 'forest woods woodland', 'tree wolf bear fox owl camp camping tent hunt hunting hunter mushroom branch nest firewood'],
  beach: ['🏖️', 'beach seaside shore seashore island coast bay', 'sand sandcastle sand_castle shell seashell holiday pirate'],
  castle: ['🏰', 'castle palace kingdom tower fort?', 'knight princess prince'],
  garden: ['🏡', 'garden yard backyard orchard house cottage compound', 'flower seed plant gate fence neighbour gardener bee treehouse trampoline'],
  park: ['🛝', 'park? playground', 'swing slide seesaw'],
  farm: ['🚜', 'farm barn farmyard stable? kraal', 'scarecrow farmer tractor crop harvest maize hay plough soil farming'],
  village: ['🛖', 'village hut', 'villager chief community'],
  town: ['🏙️', 'town city street neighbourhood neighborhood station airport', 'bank traffic police office building'],
  road: ['🛣️', 'road highway motorway lane', 'journey travel drive driver'],
  market: ['🧺', 'market bazaar stall marketplace', 'sell sold selling seller customer'],
  fair: ['🎪', 'fair? fun_fair funfair circus carnival festival mela theme_park', 'clown'],
  pitch: ['⚽', 'pitch stadium football_field soccer_field sports_day', 'football soccer goal team cricket netball goalkeeper goalie footy penalty dribble coach race'],
  zoo: ['🦒', 'zoo', 'zookeeper'],
  jungle: ['🌴', 'jungle rainforest swamp', 'monkey tiger parrot vine dinosaur snake'],
  savanna: ['🦓', 'savanna savannah safari plains veld', 'africa lion hyena hare'],
  desert: ['🏜️', 'desert dune oasis egypt', 'pyramid cactus drought'],
  mountains: ['⛰️', 'mountain cliff peak', 'eagle volcano hike'],
  snow: ['❄️', 'arctic antarctica north_pole south_pole iceberg snow', 'igloo winter ice snowman penguin sledge ski frozen yeti snowing snowy snowed snowball santa'],
  river: ['🏞️', 'river lake pond stream waterfall riverbank dam waterhole', 'bridge frog fishing fisherman swim swam swimming splash water'],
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
  home: ['🏠', 'home room living_room lounge indoors attic upstairs downstairs apartment', 'pet hamster door chore chimney sofa couch television tv birthday floor window toy chair'],
  kitchen: ['🍳', 'kitchen restaurant cafe canteen mcdonalds', 'oven fridge stove cook cooked cooking bake baked breakfast dinner supper table chef'],
  bathroom: ['🛁', 'bathroom bath bathtub tub', 'shower soap toothbrush towel toilet shampoo'],
  classroom: ['🏫', 'school classroom class nursery kindergarten', 'teacher lesson pupil student blackboard desk exam maths math'],
  library: ['📚', 'library bookshop museum', 'librarian'],
  shop: ['🏪', 'shop store? supermarket mall bakery toyshop', 'buy bought shopping shopkeeper'],
  hospital: ['🏥', 'hospital clinic', 'doctor nurse dentist medicine injection'],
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

export const TIME_WORDS: Record<TimeOfDay, string> = {
  day: 'noon midday afternoon daytime sunny sunshine',
  dawn: 'morning dawn sunrise',
  dusk: 'sunset evening dusk twilight',
  night:
    'night tonight midnight nighttime bedtime goodnight moonlight moonlit dark darkness starry spooky haunted halloween trick_or_treat trick_or_treating ghost vampire firework',
};

export const WEATHER_WORDS: Record<Exclude<Weather, 'clear'>, string> = {
  cloudy: 'cloudy gloomy',
  rain: 'rain rainy raindrop drizzle puddle monsoon',
  storm: 'storm stormy thunder lightning thunderstorm',
  snow: 'snow snowy blizzard snowflake',
  wind: 'wind windy breeze gale autumn',
  fog: 'fog foggy mist misty',
  rainbow: 'rainbow',
};
