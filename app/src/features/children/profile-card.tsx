// Who the child is: their names, their year, and the house that takes shape as these are chosen.
import { limits } from '@storytelling/api/limits';
import { AVATAR_KINDS } from '@storytelling/art/puppet/avatar';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { t } from '../../text/t';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FormField } from '../../ui/form-field';
import { avatarColors, House } from '../../ui/house';
import { Label } from '../../ui/label';
import { useIsPhone } from '../../ui/layout';
import { Tile, TileGroup } from '../../ui/tile';
import { color, radius, space } from '../../ui/tokens';
import type { DetailsControl } from './child-details';

const words = t.children;
const LIKELY_BIRTH_YEAR = new Date().getFullYear() - 8;

interface ProfileCardProps {
  control: DetailsControl;
  onSuggestHandle: () => void;
}

export function ProfileCard({ control, onSuggestHandle }: ProfileCardProps): ReactNode {
  const isPhone = useIsPhone();
  const nickname = useWatch({ control, name: 'nickname' });
  const { value: avatarColor, onChange: setColor } = useController({
    control,
    name: 'avatarColor',
  }).field;
  const { value: avatarKind, onChange: setKind } = useController({
    control,
    name: 'avatarKind',
  }).field;
  return (
    <Card>
      <View style={[styles.top, !isPhone && styles.row]}>
        <View aria-hidden style={styles.garden}>
          <House child={{ nickname, avatarColor, avatarKind }} width={isPhone ? 120 : 148} />
        </View>
        <View style={[styles.top, !isPhone && styles.rest]}>
          <FormField
            control={control}
            name="nickname"
            label={words.nickname}
            hint={words.nicknameHint}
            max={limits.Nickname.max}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
          />
          <FormField
            control={control}
            name="birthYear"
            label={words.birthYear}
            hint={words.birthYearHint}
            invalidText={words.invalidBirthYear(LIKELY_BIRTH_YEAR)}
            inputMode="numeric"
            autoComplete="off"
          />
        </View>
      </View>
      <FormField
        control={control}
        name="handle"
        label={words.handle}
        hint={words.handleHint}
        invalidText={words.invalidHandle(limits.Handle.min, limits.Handle.max)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        trailing={
          <Button
            label={words.suggest}
            icon="ph:dice-five"
            iconOnly={isPhone}
            tone="quiet"
            size="small"
            onPress={onSuggestHandle}
          />
        }
      />
      <View style={styles.choice}>
        <Label text={words.colour} variant="small" />
        <TileGroup label={words.colour} style={isPhone && styles.close}>
          {avatarColors.map(({ name, wall }) => (
            <Tile
              key={name}
              label={words.colours[name]}
              swatch={wall}
              selected={wall === avatarColor.toUpperCase()}
              onPress={() => setColor(wall)}
            />
          ))}
        </TileGroup>
      </View>
      <View style={styles.choice}>
        <Label text={words.animal} variant="small" />
        <TileGroup label={words.animal}>
          {AVATAR_KINDS.map((kind) => (
            <Tile
              key={kind}
              label={words.animals[kind]}
              swatch={avatarColor}
              selected={kind === avatarKind}
              onPress={() => setKind(kind)}
              style={styles.animal}
            >
              <Avatar
                child={{ avatarColor, avatarKind: kind }}
                size={68}
                style={StyleSheet.absoluteFill}
              />
            </Tile>
          ))}
        </TileGroup>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.md },
  row: { flexDirection: 'row', gap: space.xl },
  rest: { flex: 1 },
  garden: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: space.sm,
    borderRadius: radius.thumbnail,
    backgroundColor: color.sky,
    boxShadow: 'inset 0 -44px 0 #B4E48C',
  },
  choice: { gap: space.md },
  close: { gap: 0, justifyContent: 'space-between' },
  animal: { width: 68, height: 68 },
});
