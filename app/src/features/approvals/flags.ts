// Finds the words that the server's filter flagged, to highlight them and to quote them.
import type { Schemas } from '@storytelling/api';
import { parseCellKey } from '../../data/drafts/cells';
import { t } from '../../text/t';
import type { Mark } from '../../ui/marked-text';

type Flag = Schemas['Flag'];

/** The server counts code points, and its findings may overlap. Marks count UTF-16 units, and may not. */
export function marksIn(text: string, flags: readonly Flag[]): Mark[] {
  const letters = [...text];
  const offset = (codePoints: number): number => letters.slice(0, codePoints).join('').length;
  const marks: Mark[] = [];
  for (const flag of [...flags].sort((one, other) => one.start - other.start)) {
    const [start, end] = [offset(flag.start), offset(flag.end)];
    const last = marks.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else marks.push({ start, end, look: 'flagged' });
  }
  return marks;
}

function locate(story: Schemas['Story'], { key, field }: Flag): { text: string; place: string } {
  const { places } = t.approvals;
  const { id } = parseCellKey(key);
  const page = story.pages.find((each) => each.id === id);
  if (page) return { text: page.text, place: places.page(story.pages.indexOf(page) + 1) };
  const character = story.characters.find((each) => each.id === id);
  if (character) return { text: character[field ?? 'name'] ?? '', place: places.character };
  return { text: story.title, place: places.title };
}

export function describeFlag(story: Schemas['Story'], flag: Flag): string {
  const { text, place } = locate(story, flag);
  const quoted = [...text].slice(flag.start, flag.end).join('');
  return t.approvals.flag(quoted, place, t.approvals.flagKinds[flag.kind]);
}
