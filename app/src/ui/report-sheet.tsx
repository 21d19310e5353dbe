// Asks what is wrong, in pictures, so that a child who cannot read yet can report it too.
import { type Schemas } from '@storytelling/api';
import { enums } from '@storytelling/api/limits';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../text/t';
import { useAudience } from './audience';
import { Button } from './button';
import { Icon } from './icon';
import { Label } from './label';
import { Sheet } from './sheet';
import { Text } from './text';
import { Tile, TileGroup } from './tile';
import { showToast } from './toast';

const words = t.sharing.reports;

const reasonLooks = {
  unkind: { icon: 'noto:crying-face', tint: 'sky' },
  scary: { icon: 'noto:fearful-face', tint: 'lilac' },
  private: { icon: 'noto:locked', tint: 'mint' },
  other: { icon: 'noto:thinking-face', tint: 'peach' },
} as const;

export interface ReportTarget extends Omit<Schemas['NewReport'], 'reason'> {
  label: string;
  picture?: ReactNode;
}

interface ReportSheetProps {
  /** The first is chosen to begin with. */
  targets: [ReportTarget, ...ReportTarget[]];
  onReport: (report: Schemas['NewReport']) => unknown;
  onClose: () => void;
  /** Other ways out, such as blocking. */
  children?: ReactNode;
}

export function ReportSheet({ targets, onReport, onClose, children }: ReportSheetProps): ReactNode {
  const isChild = useAudience() === 'child';
  const [{ targetType, targetId }, setTarget] = useState(targets[0]);
  const [reason, setReason] = useState<Schemas['ReportReason']>();
  const send = (): void => {
    if (!reason) return;
    onClose();
    Promise.resolve(onReport({ targetType, targetId, reason })).then(
      () => showToast(words.thanks, 'success'),
      // A report that could not be sent has shown its own message.
      () => undefined,
    );
  };
  const footer = (
    <Button
      label={words.send}
      icon="ph:flag-fill"
      tone={isChild ? 'main' : 'parent'}
      disabled={!reason}
      onPress={send}
    />
  );
  return (
    <Sheet title={words.report} icon="ph:flag" onClose={onClose} footer={footer}>
      {targets.length > 1 && (
        <>
          <Label text={words.what} icon="ph:hand-pointing" />
          <TileGroup label={words.what}>
            {targets.map((target) => (
              <Tile
                key={target.targetId}
                label={target.label}
                selected={target.targetId === targetId}
                onPress={() => setTarget(target)}
                style={styles.target}
              >
                {target.picture}
              </Tile>
            ))}
          </TileGroup>
        </>
      )}
      <Label text={words.why} icon="ph:smiley-sad" />
      <TileGroup label={words.why}>
        {enums.ReportReason.map((each) => (
          <Tile
            key={each}
            label={words.reasons[each]}
            tint={reasonLooks[each].tint}
            selected={each === reason}
            onPress={() => setReason(each)}
            style={styles.reason}
          >
            <Icon name={reasonLooks[each].icon} size={52} />
          </Tile>
        ))}
      </TileGroup>
      {isChild && <Text tone="soft">{words.hint}</Text>}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  target: { width: 102, minHeight: 92 },
  reason: { flexGrow: 1, flexBasis: 124, minHeight: 104 },
});
