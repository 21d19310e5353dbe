// Picks a character's look, one drawer at a time. Every tile shows the choice on this very character.
import { limits } from '@storytelling/api/limits';
import { outfitsFor, skinsFor, withExtraToggled, withKind } from '@storytelling/art/cast/dress-up';
import {
  EXTRAS,
  HAIRS,
  HAIR_COLORS,
  KINDS,
  isPerson,
  type Kind,
  type Look,
} from '@storytelling/art/cast/look';
import { seededRandom } from '@storytelling/art/draw/random';
import { isWornOnHead } from '@storytelling/art/puppet/extras';
import { outfitSvg } from '@storytelling/art/puppet/outfits';
import { HAIR_PAINT } from '@storytelling/art/puppet/palette';
import { portraitSvg, puppetSvg } from '@storytelling/art/puppet/puppet';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { pressOnSpace } from '../../platform/keys';
import { t } from '../../text/t';
import { Icon, type IconName } from '../../ui/icon';
import { useIsPhone } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { color, radius, space, TARGET } from '../../ui/tokens';
import { ChoiceGrid } from './choice-grid';
import { Drawer } from './drawer';

const DRAWERS = [
  ['kind', 'ph:paw-print'],
  ['skin', 'ph:palette'],
  ['hair', 'ph:scissors'],
  ['outfit', 'ph:t-shirt'],
  ['extras', 'ph:eyeglasses'],
] as const satisfies [keyof Look, IconName][];

type DrawerName = (typeof DRAWERS)[number][0];

const head = (look: Look): string => portraitSvg({ name: '', age: 0, emotion: 'happy', look });
const whole = (look: Look): string =>
  puppetSvg({ name: '', age: 0, emotion: 'happy', look }, 'wave');

interface WardrobeProps {
  look: Look;
  onChange: (look: Look) => void;
  /** Keeps the tiles' pictures the same while the editor is open. */
  seed: string;
  width: number;
  height: number;
}

function Choices({
  drawer,
  look,
  onChange,
  seed,
  width,
}: WardrobeProps & { drawer: DrawerName }): ReactNode {
  const { parts, choices } = t.character;
  const isPhone = useIsPhone();
  const [tile, dab] = isPhone ? [72, 48] : [80, 56];
  const asKind = (kind: Kind): Look => withKind(look, kind, seededRandom(seed));
  const forPart = <Part extends keyof Look>(part: Part) => ({
    label: parts[part],
    picked: look[part],
    onPick: (id: Look[Part]) => onChange({ ...look, [part]: id }),
    width,
  });
  switch (drawer) {
    case 'kind':
      return (
        <ChoiceGrid
          {...forPart('kind')}
          ids={KINDS}
          names={choices.kind}
          least={tile}
          picture={(kind) => (isPerson(kind) ? whole : head)({ ...asKind(kind), extras: [] })}
          onPick={(kind) => onChange(asKind(kind))}
        />
      );
    case 'skin':
      return (
        <ChoiceGrid
          {...forPart('skin')}
          ids={skinsFor(look.kind)}
          names={choices.skin}
          least={tile}
          picture={(skin) => head({ ...look, skin })}
        />
      );
    case 'hair':
      return (
        <>
          <ChoiceGrid
            {...forPart('hairColor')}
            ids={HAIR_COLORS}
            names={choices.hairColor}
            least={dab}
            swatches={HAIR_PAINT}
          />
          <ChoiceGrid
            {...forPart('hair')}
            ids={HAIRS}
            names={choices.hair}
            least={tile}
            picture={(hair) => head({ ...look, hair, extras: [] })}
          />
        </>
      );
    case 'outfit':
      return (
        <ChoiceGrid
          {...forPart('outfit')}
          ids={outfitsFor(look.kind)}
          names={choices.outfit}
          least={tile}
          picture={(outfit) => (outfit === 'none' ? whole({ ...look, outfit }) : outfitSvg(outfit))}
        />
      );
    case 'extras':
      return (
        <ChoiceGrid
          {...forPart('extras')}
          ids={EXTRAS}
          names={choices.extras}
          least={96}
          picture={(extra) => (isWornOnHead(extra) ? head : whole)({ ...look, extras: [extra] })}
          onPick={(extra) => onChange(withExtraToggled(look, extra, limits.Look.extras.max))}
        />
      );
  }
}

export const Wardrobe = memo(function Wardrobe(props: WardrobeProps): ReactNode {
  const [chosen, setChosen] = useState<DrawerName>('kind');
  const isPhone = useIsPhone();
  const drawers = DRAWERS.filter(([drawer]) => drawer !== 'hair' || isPerson(props.look.kind));
  const open = drawers.some(([drawer]) => drawer === chosen) ? chosen : 'kind';
  return (
    <View>
      <View role="tablist" aria-label={t.character.wardrobe} style={styles.tabs}>
        {drawers.map(([drawer, icon]) => (
          <Pressable
            key={drawer}
            role="tab"
            aria-selected={drawer === open}
            onPress={() => setChosen(drawer)}
            {...pressOnSpace(() => setChosen(drawer))}
            style={({ pressed }) => [
              styles.tab,
              !isPhone && styles.wideTab,
              pressed && styles.pressed,
              drawer === open && styles.open,
            ]}
          >
            <Icon name={icon} size={22} tone={drawer === open ? 'white' : 'grape'} />
            <Text variant={isPhone ? 'tile' : 'small'} tone={drawer === open ? 'white' : 'ink'}>
              {t.character.parts[drawer]}
            </Text>
          </Pressable>
        ))}
      </View>
      <Drawer key={open} label={t.character.parts[open]} height={props.height}>
        <Choices {...props} drawer={open} />
      </Drawer>
    </View>
  );
});

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.tile + space.xs,
    backgroundColor: color.lilac,
  },
  tab: {
    flex: 1,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  wideTab: { flexDirection: 'row', gap: 6 },
  pressed: { backgroundColor: color.white },
  open: { backgroundColor: color.grape },
});
