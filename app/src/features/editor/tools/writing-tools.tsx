// Under the ruled page: whatever help is open, and the buttons that ask for it.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../text/t';
import { Bubble } from '../../../ui/bubble';
import { Button } from '../../../ui/button';
import { DictateButton } from '../../../ui/dictate-button';
import { useIsPhone } from '../../../ui/layout';
import { ReadAloudButton } from '../../../ui/read-aloud-button';
import { space } from '../../../ui/tokens';
import { SpellingChoices } from './spelling/spelling-choices';
import type { WritingHelp } from './use-writing-help';

interface WritingToolsProps {
  help: WritingHelp;
  editable: boolean;
  /** The keyboard is open, so the buttons shrink to one slim row above it. */
  docked: boolean;
  /** The help has taken up room, and may have pushed the buttons out of sight. */
  onHelpShown: () => void;
}

export function WritingTools({
  help,
  editable,
  docked,
  onHelpShown,
}: WritingToolsProps): ReactNode {
  const { owlSays, speaking, checking } = help;
  const words = t.writingHelp;
  const look = {
    iconAt: 'top',
    iconOnly: docked,
    size: docked ? 'small' : 'large',
    style: useIsPhone() ? styles.narrowTool : styles.tool,
  } as const;
  return (
    <View style={styles.tools} onLayout={() => (checking || owlSays) && onHelpShown()}>
      {help.spellingQuestion && <SpellingChoices {...help.spellingQuestion} />}
      {owlSays !== undefined && (
        <Bubble
          text={owlSays}
          fill="cream"
          trailing={
            <ReadAloudButton
              key={owlSays}
              text={owlSays}
              label={words.hearOwl}
              iconOnly
              size="small"
            />
          }
        />
      )}
      <View style={styles.row}>
        <Button
          {...look}
          label={speaking ? t.voice.stop : t.voice.readAloud}
          icon={speaking ? 'ph:stop-fill' : 'ph:speaker-high-fill'}
          tone="sky"
          onPress={speaking ? help.close : help.readAloud}
        />
        {editable && (
          <>
            <DictateButton {...look} language={help.language} onWords={help.addWords} />
            <Button
              {...look}
              label={words.ask}
              icon="ph:lightbulb-fill"
              tone="peach"
              onPress={help.ask}
            />
            <Button
              {...look}
              label={checking ? words.keepWriting : words.spelling}
              icon={checking ? 'ph:pencil-simple' : 'ph:text-aa'}
              tone={checking ? 'mint' : 'lilac'}
              onPress={checking ? help.close : help.checkSpelling}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { gap: space.sm, paddingBottom: space.xs },
  row: { flexDirection: 'row', gap: space.sm },
  tool: { flexGrow: 1, flexShrink: 1 },
  narrowTool: { flex: 1, paddingHorizontal: space.xs },
});
