// The editor's "My page" sheet: how the child likes a page to look, and the story's language.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDraftPart, useDrafts } from '../../../data/draft-hooks';
import { useReadingPreferences } from '../../../data/reading-hooks';
import { INTERFACE_LANGUAGE, primaryLanguage, STORY_LANGUAGES } from '../../../text/languages';
import { t } from '../../../text/t';
import { Label } from '../../../ui/label';
import { ReadingChoicesButton } from '../../../ui/reading-choices';
import { Tile, TileGroup } from '../../../ui/tile';

function LanguageChoice({ storyId }: { storyId: string }): ReactNode {
  const drafts = useDrafts();
  const chosen = primaryLanguage(
    useDraftPart(storyId, (draft) => draft.language) ?? INTERFACE_LANGUAGE,
  );
  return (
    <>
      <Label text={t.writingHelp.language} icon="ph:translate" />
      <TileGroup label={t.writingHelp.language}>
        {Object.entries(STORY_LANGUAGES).map(([tag, name]) => (
          <Tile
            key={tag}
            label={name}
            tint="sky"
            selected={tag === chosen}
            onPress={() => drafts.setCell(storyId, 'language', tag)}
            style={styles.language}
          />
        ))}
      </TileGroup>
    </>
  );
}

export function PageSettingsButton({ storyId }: { storyId: string }): ReactNode {
  const [preferences, setPreferences] = useReadingPreferences();
  return (
    <ReadingChoicesButton value={preferences} onChange={setPreferences} tone="quiet" size="small">
      <LanguageChoice storyId={storyId} />
    </ReadingChoicesButton>
  );
}

const styles = StyleSheet.create({ language: { flexGrow: 1, flexBasis: '22%', minWidth: 120 } });
