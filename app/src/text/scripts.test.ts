import { expect, test } from 'vitest';
import { languageByScript } from './scripts';

test.each([
  ['كان هناك قط صغير اسمه Pip!', 'ar'],
  ['یک گربه کوچک بود', 'fa'],
  ['ایک چھوٹی بلی تھی', 'ur'],
  ['היה היה חתול', 'he'],
  ['Жил-был кот', 'ru'],
  ['Жив собі кіт', 'uk'],
  ['猫がいました', 'ja'],
  ['从前有一只猫', 'zh'],
  ['Pip said مرحبا to the dragon', undefined],
  ['Érase una vez un pingüino', undefined],
  ['🐉 123', undefined],
  ['фы', undefined],
])('“%s” looks like %s', (text, language) => {
  expect(languageByScript(text)).toBe(language);
});
