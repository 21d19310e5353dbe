// Buildings, vehicles, toys, tools and everything else that is neither alive nor food.
import { things, type ThingEntry } from './thing';

export const MADE_THINGS: ThingEntry[] = [
  ...things(
    { habitat: 'distance', size: 300 },
    `🏰 castle palace tower, 🏡 house cottage, 🛖 hut granary, 🏚 haunted_house shed ruin, 🏫 school, 🏥 hospital, 🏪 shop, 🏨 hotel, 🏭 factory,
    🏢 office building? skyscraper, 🏛 museum university college, ⛪ church, 🕌 mosque, 🛕 temple, 🕍 synagogue, 🏟 stadium, 🎪 circus,
    🎡 ferris_wheel, 🎢 roller_coaster rollercoaster, 🎠 carousel merry_go_round, lighthouse lighthouse, 🌪 tornado hurricane, 🏗 crane?, 🗽 statue_of_liberty, 🗼 eiffel_tower, 🏯 pagoda, 🏤 post_office, ⛰ mountain,
    treehouse treehouse tree_house, beanstalk beanstalk, pyramid pyramid, igloo igloo, 🌋 volcano lava`,
  ),
  ...things(
    { habitat: 'ground', size: 330, sort: 'vehicle', home: 'road' },
    `🚌 bus school_bus, 🚚 truck lorry, 🚒 fire_engine fire_truck, 🚑 ambulance, 🚐 van minibus matatu`,
  ),
  ...things(
    { habitat: 'ground', size: 280, sort: 'vehicle', home: 'road' },
    `🚗 car, 🚕 taxi, 🚓 police_car, 🏎 racing_car race_car, 🚙 jeep, 🛺 rickshaw autorickshaw tuk_tuk`,
  ),
  ...things(
    { habitat: 'ground', size: 300, sort: 'vehicle' },
    `🚂 train?, 🚋 tram, 🚜 tractor digger`,
  ),
  ...things(
    { habitat: 'ground', size: 200, sort: 'vehicle' },
    `🚲 bike bicycle, 🏍 motorbike motorcycle boda_boda, 🛴 scooter, 🛵 moped, 🛷 sledge sled sleigh, 🛒 trolley cart wheelbarrow wagon`,
  ),
  ...things(
    { habitat: 'air', size: 270, sort: 'vehicle' },
    `✈️ plane aeroplane airplane jet, 🚁 helicopter, 🪂 parachute, 🚡 cable_car`,
  ),
  ...things(
    { habitat: 'air', size: 270, sort: 'vehicle', home: 'space' },
    `🚀 rocket spaceship space_ship rocket_ship, 🛸 ufo flying_saucer`,
  ),
  ...things(
    { habitat: 'afloat', size: 250, sort: 'vehicle', home: 'sea' },
    `⛵ boat ship yacht sailboat pirate_ship, 🛶 canoe raft kayak, 🚤 speedboat submarine, 🚢 ferry liner`,
  ),
  ...things(
    { habitat: 'air', size: 150 },
    `🌙 moon, 🌞 sun, 🪐 planet saturn jupiter, 🌍 earth globe, ☄️ comet meteor asteroid shooting_star, 🛰 satellite, 🪁 kite, hot-air-balloon hot_air_balloon`,
  ),
  ...things(
    { habitat: 'air', size: 95 },
    `⭐ star, 🎈 balloon, 🫧 bubble, ✨ magic spell? sparkle glitter magical, 🎶 music song tune, 💖 love_heart hearts, 🎉 party celebration firework confetti wedding, ❄️ snowflake`,
  ),
  ...things(
    { habitat: 'ground', size: 250 },
    `⛺ tent camp camping, ⛄ snowman snowmen, 🎄 christmas_tree christmas, 🚪 door, 🪜 ladder, ⛲ fountain, 🗿 statue, 🛋 sofa couch, 🛏 bed, 🥅 goal, 🛝 slide?,
    bridge bridge, well well? wishing_well borehole, portal portal time_machine, scarecrow scarecrow, trampoline trampoline`,
  ),
  ...things(
    { habitat: 'ground', size: 190, home: 'home' },
    `piano piano, 📺 television tv telly movie film cartoon`,
  ),
  ...things(
    { habitat: 'hand', size: 85, home: 'home' },
    `🎮 video_game computer_game controller xbox playstation nintendo minecraft roblox fortnite mario, blocks lego blocks, pillow pillow cushion`,
  ),
  ...things({ habitat: 'ground', size: 175 }, `treasure-chest treasure treasure_chest`),
  ...things(
    { habitat: 'ground', size: 150 },
    `🏖 sandcastle sand_castle, 🪑 chair stool bench, 🪞 mirror, 🔭 telescope, 🔥 fire campfire bonfire flame, 🪨 rock? stone boulder pebble,
     🚦 traffic_light, 🪧 sign? signpost, 📮 postbox mailbox, 🚽 toilet, 🖥 computer, 🛢 barrel, 🎿 ski,
    cauldron cauldron, cage cage jail prison, wall wall?, mat mat carpet rug, puddle puddle, fence fence gate, table table desk`,
  ),
  ...things(
    { habitat: 'ground', size: 110 },
    `📦 box parcel crate package, 🪵 log stump, firewood firewood wood twig stick?, 🕳 hole pit burrow ditch trench, 🎃 pumpkin halloween trick_or_treat trick_or_treating, 🏺 pot vase jug calabash gourd pitcher jerrycan urn, 🗑 bin rubbish trash garbage litter dustbin,
    🛞 wheel tyre tire?, 🧳 suitcase luggage, ⚓ anchor, 🧱 brick, 🥁 drum tabla dhol, 🛹 skateboard, 🪤 trap?, 🔬 microscope, 📻 radio, 🖼 picture painting? photo drawing?, 🪅 pinata, 🎯 target,
    🚏 bus_stop, 🎳 bowling skittles, 🧰 toolbox, 📡 radar aerial, 🖨 printer, 🔊 loudspeaker, ⚖️ scales?, 🧯 extinguisher, ⛽ petrol, 🚧 roadworks, ⛳ golf, 💩 poo poop dung`,
  ),
  ...things(
    { habitat: 'hand', size: 70, sort: 'ball' },
    `⚽ ball football footy soccer, 🏀 basketball, 🏐 netball volleyball, ⚾ baseball, 🏉 rugby, 🥏 frisbee, ⚪ snowball`,
  ),
  ...things(
    { habitat: 'hand', size: 125 },
    `☂️ umbrella, 🧹 broom broomstick mop, 🎸 guitar, 🎻 violin, 🪕 banjo sitar veena, 🎣 fishing_rod rod, 🗡 sword, 🛡 shield, 🪄 wand magic_wand, 🏹 arrow, spear spear, net net,
    🏏 cricket cricket_bat, 🏑 hockey, 🎾 tennis racket, 🏸 badminton, 🚩 flag, shovel spade shovel hoe rake, ⛏ pickaxe, 🪓 axe machete panga sickle, 🩼 crutch, harp harp, 🔱 trident`,
  ),
  ...things(
    { habitat: 'hand', size: 95 },
    `⛵ paper_boat toy_boat, 🚗 toy_car, 🦯 walking_stick, 🧸 teddy teddy_bear toy, 🪆 doll puppet, 🎁 present? gift, 🧺 basket picnic laundry tray, 🪣 bucket pail, 🎒 bag backpack schoolbag rucksack, 👜 handbag, 💼 briefcase,
    🛍 shopping, 🏆 trophy prize award, 🗺 map, 📖 book storybook diary textbook dictionary comic, 📚 homework, 📜 scroll, 📰 newspaper magazine, 💻 laptop, 🎨 paint? paints, 💰 money gold sack,
    🔮 crystal_ball, 🏮 lantern, 🎺 trumpet, 🎷 saxophone, 🪈 flute recorder, 🪗 accordion, 🧮 abacus, 🪃 boomerang, 🛟 lifebelt,
    👗 dress? skirt frock, 👕 shirt clothes t_shirt uniform blouse kurta, 👖 trousers jeans pants, 🩳 shorts, 🧥 coat jacket jumper sweater, 🥻 sari saree, blanket blanket quilt cloth towel bedsheet`,
  ),
  ...things(
    { habitat: 'hand', size: 72 },
    `🔑 key, 🔒 lock? padlock, 💎 gem diamond jewel crystal ruby emerald, 💍 ring?, 📿 necklace bead bracelet bangle anklet jewellery earring, 👑 crown tiara, 🪙 coin penny rupee shilling paisa naira cent, 👛 purse wallet piggy_bank,
    🏅 medal, 🧭 compass, 🔎 magnifying_glass clue, 🔦 torch flashlight, 🕯 candle, 🪔 lamp diya diwali, 💡 bulb, 🔔 bell, ⏰ clock alarm, ⌚ watch?, ⏳ hourglass,
    📱 phone mobile tablet ipad iphone, ☎️ telephone, 📷 camera, 🎤 microphone, 🎧 headphone, 🎲 dice, 🧩 puzzle jigsaw, ♟ chess, 🪀 yoyo yo_yo,
    ✉️ letter envelope card invitation, 📝 note? paper list? exam, 📓 notebook slate, ✏️ pencil, 🖊 pen, 🖍 crayon chalk, 🖌 paintbrush brush?, 📏 ruler, ✂️ scissors, 🎟 ticket,
    🔨 hammer tool, 🪚 saw?, 🔧 spanner wrench, 🪛 screwdriver, ⚙️ machine cog invention, 🧲 magnet, 🔋 battery, 🧪 potion experiment, 💊 medicine pill, 🩹 plaster bandage,
    🩺 stethoscope, 🌡 thermometer, 💉 injection, 🧼 soap, 🧽 sponge, 🪥 toothbrush, 🪮 comb, 🧴 shampoo, 🧶 wool yarn, 🧵 thread string, 🪡 needle, 🪢 rope knot, ⛓ chain, 🎀 ribbon,
    👒 hat, 🧢 cap, 🎩 top_hat, ⛑ helmet, 👓 glasses spectacles, 🕶 sunglasses, 🥽 goggles, 🎭 mask, 🧣 scarf shawl dupatta, 🧤 glove mitten, 🧦 sock, 👟 shoe trainer sneaker,
    🥾 boot wellies, 🩴 sandal slipper, ⛸ skate?, 🪇 rattle maraca, 🩰 ballet_shoes, 🛼 roller_skate, 🥊 boxing, 🏓 ping_pong table_tennis, 🤿 snorkel, 🩱 swimsuit, 👔 tie?, 🥋 karate judo, 👘 kimono,
    💄 lipstick, 📅 calendar, 📎 paperclip, 📌 pin?, 📣 megaphone, 🧻 toilet_paper tissue, 🔌 plug?, 🔩 screw?, 💿 cd dvd, 🕹 joystick, 🃏 playing_cards, 💌 valentine, eraser eraser`,
  ),
];
