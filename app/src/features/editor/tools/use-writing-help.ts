// The help that is open on a page: the voice, the owl or spelling, one at a time.
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDraftPart, useDrafts, usePageText } from '../../../data/draft-hooks';
import { useChildPreference } from '../../../data/preference-hooks';
import { primaryLanguage } from '../../../text/languages';
import { withWords } from '../../../text/dictated';
import { t } from '../../../text/t';
import { spokenMarks, type Mark } from '../../../ui/marked-text';
import { useSpeech } from '../../../ui/use-speech';
import type { PageWriter } from '../book/use-page-writer';
import { usePagePart } from '../open-page';
import { nextQuestion } from './coach';
import { useSpelling, type SpellingQuestion } from './spelling/use-spelling';

export interface WritingHelp {
  language: string;
  /** While this is present, the page shows it in place of the text box. */
  marked?: { text: string; marks: Mark[] };
  speaking: boolean;
  checking: boolean;
  owlSays?: string;
  spellingQuestion?: SpellingQuestion;
  readAloud: () => void;
  addWords: (words: string) => void;
  ask: () => void;
  checkSpelling: () => void;
  close: () => void;
}

export function useWritingHelp(
  { storyId, pageId, language }: { storyId: string; pageId: string; language: string },
  write: PageWriter,
): WritingHelp {
  const drafts = useDrafts();
  const names = useDraftPart(storyId, (draft) => draft.characters.map(({ name }) => name)) ?? [];
  const [asked, setAsked] = useChildPreference<string[]>(`asked/${storyId}`, []);
  const [owlSays, setOwlSays] = useState<string>();
  const [checking, setChecking] = useState(false);
  const speech = useSpeech();
  // The words are watched only while they are marked, so that typing renders none of this.
  const isMarking = checking || speech.speaking;
  const text = usePagePart(storyId, pageId, (page) => (isMarking ? page.text : '')) ?? '';
  const spelling = useSpelling(checking ? { text, names } : undefined, write);

  const textNow = usePageText(storyId, pageId).read;
  const close = (): void => {
    speech.stop();
    setChecking(false);
    setOwlSays(undefined);
  };
  const withWordsOnPage = (help: () => unknown) => (): void => {
    close();
    if (!textNow().trim()) return setOwlSays(t.writingHelp.writeFirst);
    Keyboard.dismiss();
    help();
  };
  const marks = spelling.marks ?? (speech.speaking ? spokenMarks(speech.word) : undefined);

  return {
    language,
    marked: marks && { text, marks },
    speaking: speech.speaking,
    checking,
    owlSays: spelling.marks && !spelling.question ? t.writingHelp.nothingTricky : owlSays,
    spellingQuestion: spelling.question,
    readAloud: withWordsOnPage(() => speech.say(textNow(), { language })),
    addWords: (words) => void write(withWords(textNow(), words)),
    ask() {
      const story = drafts.draft(storyId);
      const question = story && nextQuestion(story, pageId, asked);
      close();
      setOwlSays(question?.text ?? t.writingHelp.noMoreQuestions);
      if (question) setAsked([...asked, question.id]);
    },
    checkSpelling: withWordsOnPage(() => {
      if (primaryLanguage(language) !== 'en') return setOwlSays(t.writingHelp.spellingIsEnglish);
      setChecking(true);
      spelling.begin().catch(() => {
        setChecking(false);
        setOwlSays(t.common.couldNotLoad);
      });
    }),
    close,
  };
}
