// Things to eat and drink, and what they are served with.
import { things, type ThingEntry } from './thing';

const sort = 'food';

export const FOOD: ThingEntry[] = [
  ...things(
    { habitat: 'hand', size: 66, sort },
    `🍎 apple fruit pomegranate fig, 🍌 banana, 🍊 orange? tangerine, 🍋 lemon, 🥭 mango papaya pawpaw, 🍐 pear guava, 🍑 peach plum apricot,
    🍒 cherry, 🍓 strawberry raspberry, 🫐 berry blueberry blackberry, 🍇 grape, 🥝 kiwi, 🥥 coconut, 🥑 avocado, 🍅 tomato,
    🥕 carrot vegetable veggie okra, 🥔 potato, 🍠 sweet_potato yam cassava, 🌽 corn maize sweetcorn, 🥦 broccoli cauliflower, 🥬 cabbage lettuce spinach kale,
    🥒 cucumber pickle, 🫑 pepper, 🌶 chilli chili, 🧅 onion, 🧄 garlic, 🫛 pea, 🫘 bean lentil cowpea, 🥜 peanut nut groundnut cashew almond, 🌰 acorn chestnut conker,
    🫒 olive, 🥚 egg, 🧀 cheese, 🧈 butter, 🥐 croissant, 🥯 bagel bun, 🥨 pretzel, 🧇 waffle, 🥓 bacon, 🍪 cookie biscuit gingerbread snack,
    🍩 doughnut donut, 🧁 cupcake muffin, 🍫 chocolate, 🍬 sweets laddoo laddu ladoo jalebi barfi halwa candy sweetie toffee, 🍭 lollipop lolly, 🍦 ice_cream icecream,
    🥟 dumpling samosa pakora mandazi vada, 🍣 sushi, 🍆 aubergine eggplant brinjal, 🍰 cheesecake dessert, 🍨 sundae yogurt yoghurt, 🥮 mooncake, 🧆 falafel meatball, 🥙 kebab pitta, 🥩 steak,
    🥫 tin? baked_beans, 🍙 rice_ball, 🍘 cracker, 🍡 marshmallow, 🥠 fortune_cookie, 🍧 slushie, root-vegetable turnip beetroot radish, lime lime, 🥛 milk, 🧃 juice, ☕ tea coffee cocoa hot_chocolate cup mug, 🥤 milkshake lemonade soda smoothie, 🧂 salt sugar spice`,
  ),
  ...things(
    { habitat: 'hand', size: 88, sort },
    `🍉 watermelon, 🍈 melon jackfruit, 🍍 pineapple, 🍞 bread toast loaf, 🥖 baguette, 🫓 chapati roti naan tortilla dosa injera paratha puri, 🥞 pancake, 🥪 sandwich,
    🍕 pizza, 🍔 burger hamburger, 🍟 chips fries, 🌭 hot_dog sausage, 🌮 taco, 🌯 burrito, 🍝 spaghetti pasta, 🍜 noodle, 🍚 rice ugali idli biryani posho fufu sadza nsima pap pulao,
    🍛 curry dal sambar chutney sauce, 🍲 food soup stew dinner lunch supper meal, 🥘 feast, 🥣 breakfast porridge cereal bowl, 🥗 salad, 🍖 meat, 🍗 drumstick nugget, 🍤 fish_fingers,
    🥧 pie tart, 🍮 pudding jelly custard kheer payasam, 🍿 popcorn, 🍯 honey jam, 🍳 omelette pan frying_pan`,
  ),
  ...things({ habitat: 'hand', size: 115, sort }, `🎂 cake birthday birthday_cake`),
  ...things(
    { habitat: 'hand', size: 80, home: 'kitchen' },
    `🫖 teapot kettle, 🍽 plate dish, 🥄 spoon, 🍴 fork knife, 🥢 chopstick, 🧊 ice_cube`,
  ),
  ...things(
    { habitat: 'hand', size: 80 },
    `🫙 jar, 🍼 baby_bottle, bottle bottle oil, water water? pail_of_water`,
  ),
];
