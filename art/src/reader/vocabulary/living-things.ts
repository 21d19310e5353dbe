// Animals and plants. Those that the puppet can play are in cast/roles.ts too.
import { things, type ThingEntry } from './thing';

const sort = 'animal';

export const LIVING_THINGS: ThingEntry[] = [
  ...things(
    { habitat: 'ground', size: 250, sort, home: 'farm' },
    `🐄 cow cattle calf calves, 🐂 bull ox oxen bullock, 🐎 horse pony foal mare stallion, 🫏 donkey mule, 🦙 llama alpaca`,
  ),
  ...things(
    { habitat: 'ground', size: 165, sort, home: 'farm' },
    `🐐 goat, 🐑 sheep lamb ewe, 🐏 ram?, 🐖 pig piglet piggy, 🦃 turkey, 🪿 goose geese`,
  ),
  ...things(
    { habitat: 'ground', size: 125, sort, home: 'farm' },
    `🐓 chicken hen rooster cockerel cock fowl guinea_fowl guineafowl quail partridge pheasant`,
  ),
  ...things({ habitat: 'ground', size: 350, sort, home: 'savanna' }, `🦒 giraffe, 🐘 elephant`),
  ...things(
    { habitat: 'ground', size: 240, sort, home: 'savanna' },
    `🦓 zebra, 🦏 rhino rhinoceros, 🐃 buffalo wildebeest, 🦬 bison yak, 🐆 leopard cheetah jaguar panther, 🦘 kangaroo, ostrich ostrich emu`,
  ),
  ...things(
    { habitat: 'ground', size: 230, sort, home: 'river' },
    `🦛 hippo hippopotamus, 🐊 crocodile alligator croc, 🦩 flamingo stork heron egret pelican ibis`,
  ),
  ...things({ habitat: 'ground', size: 110, sort, home: 'river' }, `🦆 duck, 🦫 beaver`),
  ...things(
    { habitat: 'ground', size: 220, sort, home: 'jungle' },
    `🦍 gorilla, 🦧 orangutan, 🦚 peacock, 🦥 sloth`,
  ),
  ...things(
    { habitat: 'ground', size: 230, sort, home: 'forest' },
    `🦌 deer reindeer stag fawn antelope gazelle impala springbok kudu duiker eland bushbuck oryx buck moose elk`,
  ),
  ...things(
    { habitat: 'ground', size: 105, sort, home: 'forest' },
    `🐿 squirrel chipmunk, 🦔 hedgehog porcupine, 🦡 badger mongoose mole meerkat weasel aardvark anteater pangolin armadillo, 🦨 skunk, 🦝 raccoon`,
  ),
  ...things({ habitat: 'ground', size: 170, sort }, `🐾 animals wildlife every_animal each_animal`),
  ...things({ habitat: 'ground', size: 290, sort, home: 'desert' }, `🐪 camel`),
  ...things(
    { habitat: 'ground', size: 350, sort },
    `🦖 t_rex trex tyrannosaurus, 🦕 diplodocus brontosaurus brachiosaurus, 🦣 mammoth`,
  ),
  ...things(
    { habitat: 'ground', size: 135, sort },
    `🐕 dog puppy pup doggy, 🐈 cat kitten kitty, 🐩 poodle, 🐢 tortoise turtle, 🐍 snake python cobra serpent viper mamba adder, 🦤 dodo`,
  ),
  ...things(
    { habitat: 'ground', size: 80, sort, home: 'beach' },
    `🦀 crab, starfish starfish, 🦞 lobster`,
  ),
  ...things(
    { habitat: 'ground', size: 75, sort },
    `🐁 mouse mice, 🐀 rat, 🐥 chick duckling, 🦎 lizard chameleon gecko, 🐌 snail slug, 🐛 caterpillar millipede centipede, 🐜 ant termite,
    🐞 ladybird ladybug, 🪲 beetle bug insect louse flea lice weevil, 🦗 grasshopper locust mantis cicada, 🪳 cockroach, 🕷 spider anansi ananse, 🦂 scorpion, 🪱 worm earthworm`,
  ),
  ...things(
    { habitat: 'air', size: 135, sort },
    `🦅 eagle hawk vulture falcon buzzard, 🦜 parrot parakeet macaw cockatoo, 🦉 owl, 🦠 germ virus`,
  ),
  ...things({ habitat: 'air', size: 190, sort }, `👻 ghost spirit, 🧞 genie, phoenix phoenix`),
  ...things(
    { habitat: 'air', size: 90, sort },
    `🐦 bird sparrow robin bluebird birdie cuckoo mynah woodpecker kingfisher hornbill sunbird hummingbird myna nightingale finch weaverbird weaver_bird honeyguide hoopoe lark, 🕊 dove pigeon seagull gull, black-bird crow raven blackbird magpie koel koyal, 🦇 bat?, 🦋 butterfly moth`,
  ),
  ...things(
    { habitat: 'air', size: 60, sort },
    `🐝 bee wasp bumblebee honeybee hornet, 🪰 fly? dragonfly firefly, 🦟 mosquito`,
  ),
  ...things(
    { habitat: 'water', size: 300, sort, home: 'underwater' },
    `🐋 whale, 🦈 shark, orca orca killer_whale`,
  ),
  ...things(
    { habitat: 'water', size: 190, sort, home: 'underwater' },
    `🐬 dolphin, 🐙 octopus, 🦑 squid, 🧜‍♀️ mermaid, 🦭 seal? walrus`,
  ),
  ...things(
    { habitat: 'water', size: 95, sort, home: 'underwater' },
    `🐠 fish goldfish clownfish, 🐟 salmon tuna trout tadpole eel, 🐡 pufferfish, 🪼 jellyfish, seahorse seahorse, 🦐 shrimp prawn`,
  ),
  ...things({ habitat: 'afloat', size: 140, sort, home: 'river' }, `🦢 swan, 🦦 otter`),
  ...things(
    { habitat: 'distance', size: 400 },
    `🌳 tree oak branch baobab banyan neem acacia peepal tamarind willow eucalyptus marula jacaranda, 🌲 pine fir, 🌴 palm_tree coconut_tree, 🎋 bamboo sugarcane,
    🍎 apple_tree fruit_tree, 🥭 mango_tree, 🍊 orange_tree, 🍋 lemon_tree, 🍒 cherry_tree, 🍐 pear_tree`,
  ),
  ...things(
    { habitat: 'ground', size: 150 },
    `🌵 cactus, 🌻 sunflower, 🌾 wheat grain millet sorghum crop hay straw, 🪴 plant? pot_plant, 🪸 coral, 🌿 bush herb weed fern seaweed thorn`,
  ),
  ...things(
    { habitat: 'ground', size: 85 },
    `🍄 mushroom toadstool, 🌱 seed seedling sprout sapling, 🪺 nest hive beehive, 🐾 footprint pawprint tracks, 🕸 web cobweb, 🦪 oyster pearl clam`,
  ),
  ...things(
    { habitat: 'hand', size: 85 },
    `🌷 flower tulip, 🌹 rose?, 🌼 daisy dandelion marigold jasmine, 🌸 blossom petal, 🌺 hibiscus, 🪷 lotus lily, 🪻 bluebell lavender, 💐 bouquet, 🍃 leaf, 🍂 leaves?,
    🍀 clover, 🪶 feather, 🐚 shell seashell, 🦴 bone skeleton fossil, 🦷 tooth`,
  ),
];
