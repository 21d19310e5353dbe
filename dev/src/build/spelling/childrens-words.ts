// Words that children's stories need and an everyday dictionary leaves out. Model-written.

export const CHILDRENS_WORDS = `
  I Mr Mrs TV OK Monday Tuesday Wednesday Thursday Friday Saturday Sunday January February April
  June July August September October November December Christmas Easter Halloween Thanksgiving
  Hanukkah Diwali Eid Ramadan Santa Mars Venus Jupiter Saturn Uranus Neptune Pluto Africa America
  American Antarctica Asia Australia Canada Chinese Egypt England English Europe France French
  India Italy Japan London Mexico Paris Spain Spanish
  mom mommy mum mummy grandma grandpa granddad grandad granny nana nanny auntie stepmother
  stepfather stepsister stepbrother babysitter grownup grownups
  ninja ninjas superhero superheroes superpower superpowers sidekick leprechaun genie ogre troll
  trolls yeti phoenix werewolf broomstick fireball hideout treehouse spaceman spacesuit blastoff
  teleport portal triceratops tyrannosaurus stegosaurus pterodactyl velociraptor
  hippo hippos rhino koala cheetah flamingo meerkat narwhal axolotl seahorse starfish jellyfish
  ladybug ladybird doggy piggy kitty bunny bunnies
  cupcake cupcakes donut donuts milkshake smoothie popsicle pepperoni cheeseburger meatball
  meatballs taco tacos burrito nachos sushi oats veggies fridge
  yummy yum yucky squish squished squishy sparkly glittery bouncy pointy comfy silky stinky wacky
  whoosh zap zapped beep meow woof oink yay hooray uh
  anymore anytime backyard backpack sleepover campfire doorbell sandbox sandcastle snowman
  rollercoaster trampoline scooter paintbrush ponytail laptop internet online preschool storybook
  gonna wanna weren't where's it'll
`
  .trim()
  .split(/\s+/);
