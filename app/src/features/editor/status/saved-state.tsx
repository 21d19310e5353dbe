// Says how safe the latest words are: on the server, on this device only, or nowhere yet.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useConnection, useStorageWarning } from '../../../data/connection-hooks';
import { useDraftPart } from '../../../data/draft-hooks';
import { t } from '../../../text/t';
import { Chip } from '../../../ui/chip';

const looks = {
  saved: { icon: 'ph:cloud-check', fill: 'foam', tone: 'onMint' },
  savedHere: { icon: 'ph:device-tablet', fill: 'foam', tone: 'onMint' },
  saving: { icon: 'ph:cloud-arrow-up', fill: 'foam', tone: 'soft' },
  notSaved: { icon: 'ph:warning', fill: 'blush', tone: 'onBlush' },
} as const;

export function SavedState({ storyId }: { storyId: string }): ReactNode {
  const online = useConnection().status === 'online';
  const storageFails = useStorageWarning();
  const state = useDraftPart(storyId, ({ synced, stored }): keyof typeof looks => {
    if (synced) return 'saved';
    if (online) return 'saving';
    if (stored) return 'savedHere';
    return storageFails ? 'notSaved' : 'saving';
  });
  return state && <Chip label={t.editor.saving[state]} {...looks[state]} style={styles.chip} />;
}

// One width for "Saved" and "Saving…", so that the title stays still.
const styles = StyleSheet.create({
  chip: { minWidth: 104, justifyContent: 'center', paddingHorizontal: 8 },
});
