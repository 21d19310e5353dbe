// The street: a house for each child, and a sign to the parent's area.
import type { Schemas } from '@storytelling/api';
import { oval } from '@storytelling/art/draw/geometry';
import { shape, svgDocument } from '@storytelling/art/draw/svg';
import { flower } from '@storytelling/art/scenery/parts/plants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { failureText } from '../../data/server-hooks';
import { useChildren, useSessionActions } from '../../data/session-hooks';
import { t } from '../../text/t';
import { House, HOUSE_RATIO } from '../../ui/house';
import { Icon } from '../../ui/icon';
import { useLayout, type Layout } from '../../ui/layout';
import { LoadingOrError } from '../../ui/loading-or-error';
import { Pressable } from '../../ui/pressable';
import { useAppNavigation } from '../../ui/routes';
import { Screen } from '../../ui/screen';
import { SvgView } from '../../ui/svg-view';
import { Text } from '../../ui/text';
import { radius, space } from '../../ui/tokens';
import { SIGN_WIDTH, Signpost } from './signpost';
import { SAND, village } from './village';

const GARDEN_PATH = svgDocument(
  [0, 0, 232, 84],
  shape(oval(116, 12, 22, 6) + oval(128, 33, 26, 7) + oval(110, 55, 30, 8), SAND) +
    flower(206, 52, 40, '#FFFFFF') +
    flower(26, 70, 36, '#FF9DB4'),
);

/** Houses shrink until the whole street is in view: in one row if the window is wide. */
function houseWidth(count: number, { isWide, isPhone, width, height, margin }: Layout): number {
  const room = width - 2 * margin;
  if (isWide)
    return Math.min(
      250,
      (room - SIGN_WIDTH - space.xxxl) / count - space.sm,
      (height - 400) / HOUSE_RATIO,
    );
  const columns = isPhone || count < 4 ? 2 : 3;
  const rows = Math.ceil((count + 1) / columns);
  return Math.min(260, room / columns - space.md, (height - 190) / rows / HOUSE_RATIO - space.sm);
}

function Plot({
  child,
  width,
  hasPath,
}: {
  child: Schemas['ChildProfile'];
  width: number;
  hasPath: boolean;
}): ReactNode {
  const navigation = useAppNavigation();
  const { pickChild } = useSessionActions();
  const enter = (): void => {
    pickChild(child.id);
    navigation.navigate('MyStories');
  };
  return (
    <>
      <Pressable
        role="button"
        aria-label={child.nickname}
        onPress={enter}
        style={({ pressed }) => [styles.house, pressed && styles.pressed]}
      >
        <House child={child} width={width} />
      </Pressable>
      {hasPath && <SvgView svg={GARDEN_PATH} width={width} height={width * 0.36} />}
    </>
  );
}

function Street({ residents }: { residents: Schemas['ChildProfile'][] }): ReactNode {
  const navigation = useAppNavigation();
  const layout = useLayout();
  const width = Math.max(112, houseWidth(residents.length, layout));
  const rise = (index: number): number =>
    layout.isWide ? 40 * Math.sin((Math.PI * (index + 0.5)) / residents.length) : 0;
  return (
    <View style={styles.street}>
      {residents.map((child, index) => (
        <View key={child.id} style={{ marginBottom: rise(index) }}>
          <Plot child={child} width={width} hasPath={!layout.isPhone} />
        </View>
      ))}
      <View
        style={[
          styles.signs,
          layout.isWide ? styles.roadside : { minWidth: width },
          !layout.isPhone && styles.upTheHill,
        ]}
      >
        {residents.length === 0 && (
          <Signpost
            label={t.children.add}
            icon="noto:house-with-garden"
            onPress={() => navigation.navigate('AddChild')}
          />
        )}
        <Signpost
          label={t.family.picker.parent}
          icon="noto:locked"
          onPress={() => navigation.navigate('ParentDashboard')}
        />
      </View>
    </View>
  );
}

export function ProfilePickerScreen(): ReactNode {
  const { isWide, isPhone } = useLayout();
  const query = useChildren();
  const { data } = query;
  const isOneRow = isWide || (data?.items.length ?? 0) < 2;
  return (
    <Screen backdrop={village(isOneRow ? 0.52 : 0.28)} back={false}>
      <View style={[styles.heading, isPhone && styles.phoneHeading]}>
        <Text variant="hero" center>
          {t.family.picker.title}
        </Text>
        <View style={styles.hint}>
          <Icon name="ph:hand-tap" size={26} />
          <Text variant="lead">
            {data?.items.length === 0 ? t.family.picker.noChildren : t.family.picker.hint}
          </Text>
        </View>
      </View>
      {data && <Street residents={data.items} />}
      {!data && <LoadingOrError query={query} explain={failureText} />}
      {!isPhone && (
        <View style={styles.snail}>
          <Icon name="noto:snail" size={56} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: space.sm, paddingTop: 64 },
  phoneHeading: { gap: space.xs, paddingTop: 56 },
  hint: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  street: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    alignContent: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  house: { borderRadius: radius.tile },
  pressed: { transform: [{ scale: 0.96 }] },
  signs: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.xxl,
  },
  roadside: { marginLeft: space.lg },
  upTheHill: { marginBottom: space.xxxl },
  snail: { position: 'absolute', left: '26%', bottom: 96, pointerEvents: 'none' },
});
