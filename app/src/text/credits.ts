// Who made a story, for its closing page: the words, the drawn pictures and the generated ones.
import { t } from './t';

interface CreditedStory {
  author: { nickname: string };
  pages: readonly { image?: { id: string; source?: string } | null; drawing?: unknown }[];
}

export interface Credit {
  kind: 'written' | 'drawn' | 'generated';
  text: string;
}

export function creditsOf({ author: { nickname }, pages }: CreditedStory): Credit[] {
  const generated = pages.flatMap((page, index) => (page.image ? [index + 1] : []));
  const drawn = pages.flatMap((page, index) => (page.drawing && !page.image ? [index + 1] : []));
  const usedAi = pages.some(({ image }) => image?.source === 'ai');
  const credits: Credit[] = [{ kind: 'written', text: t.reader.writtenBy(nickname) }];
  if (drawn.length) credits.push({ kind: 'drawn', text: t.reader.drawnBy(nickname, drawn) });
  if (generated.length)
    credits.push({ kind: 'generated', text: t.reader.generated(generated, usedAi) });
  return credits;
}
