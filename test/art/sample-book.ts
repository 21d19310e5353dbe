// A nine-page book with one cast, in a young writer's spelling.
import { ember, fig, pip } from '@storytelling/dev/demo/cast';

export const cast = [pip, fig, ember];

export const pages = [
  'One morning Pip woke up and fownd a map on her bed.',
  'Pip and Fig ate pancakes and strawberrys in the kichen.',
  'They ran thru the villij in the rain with a red umbrela.',
  'That nite Pip and Fig went in the dark forrest. A owl wached them. Pip found a gold kee by two mushrums. Fig was scard.',
  'At sunset Pip and Fig saled a bote on the sea. They saw three dolfins.',
  'Pip swam in the oshun with lots of fish and a octapus.',
  'In a cave they met Ember the dragin. Ember was sad becos he had tresure but no frends.',
  'Pip rode on Ember to the big casel. There was a rainbo!',
  'At home Mum hugged Pip. Fig had a cake.',
];
