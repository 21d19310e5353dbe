// A nine-page book with one cast, in a young writer's spelling.
import { ember, fig, pip } from '@storytelling/dev/demo/cast';

export const cast = [pip, fig, ember];

export const pages = [
  'pip was in bed asleep she dremt about a pirat',
  'the next day fig fownd a map in the garden and pip jumpt for joy',
  'they got on a big red train it went thru the mowntins',
  'in the jungel fig climed a tree to get 3 bananas a parot wached pip',
  'a crocodile chasd pip and fig they were very scard',
  'pip and fig flew on ember to candy land',
  'that nite it snowd ember breethd fire and pip ate marshmellows',
  'pip dug up the tresher at the beech fig juggled the coins',
  'at home they all dansed it was the best party ever',
];
