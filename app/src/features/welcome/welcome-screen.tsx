// The first screen: what the app is, and signing in.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../text/t';
import { Icon } from '../../ui/icon';
import { useLayout } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { SvgView } from '../../ui/svg-view';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { SignInCard } from './sign-in-card';
import { dusk, storybookSvg } from './welcome-art';

const flying = [
  { name: 'noto:ringed-planet', left: '6%', top: '5%', share: 0.16 },
  { name: 'noto:butterfly', left: '29%', top: '13%', share: 0.06 },
  { name: 'noto:rocket', left: '71%', top: '1%', share: 0.15 },
] as const;

const promises = [
  { icon: 'ph:shield-check', text: t.welcome.promises.approval },
  { icon: 'ph:prohibit', text: t.welcome.promises.noAds },
  { icon: 'ph:users-three', text: t.welcome.promises.profiles },
] as const;

function Storybook({ size }: { size: number }): ReactNode {
  return (
    <View>
      <SvgView svg={storybookSvg()} width={size} height={size} />
      {flying.map(({ name, left, top, share }) => (
        <View key={name} style={{ position: 'absolute', left, top }}>
          <Icon name={name} size={size * share} />
        </View>
      ))}
    </View>
  );
}

function Name({ size }: { size: number }): ReactNode {
  const [first, second] = t.welcome.name;
  return (
    <View accessible role="heading" aria-level={1} aria-label={t.common.appName}>
      <Text
        variant="large"
        tone="white"
        center
        allowFontScaling={false}
        style={{ fontSize: size * 0.68, lineHeight: size * 0.76 }}
      >
        {first}
      </Text>
      <Text
        variant="large"
        tone="sun"
        center
        allowFontScaling={false}
        style={{ fontSize: size, lineHeight: size * 1.2 }}
      >
        {second}
      </Text>
    </View>
  );
}

export function WelcomeScreen(): ReactNode {
  const { isPhone, width, height } = useLayout();
  const isWide = width > Math.max(height, 660);
  const artSize = isWide
    ? Math.min(width - 480, height - 110, 860)
    : Math.max(180, Math.min(width - 40, height - (isPhone ? 510 : 590)));
  return (
    <Screen backdrop={dusk} back={false}>
      <View style={[styles.stage, isWide && styles.sideBySide]}>
        <Storybook size={artSize} />
        <View style={[styles.words, isPhone && styles.tight]}>
          <View>
            <Name size={isPhone ? 50 : 74} />
            <Text variant="lead" tone="white" center>
              {t.welcome.motto}
            </Text>
          </View>
          <SignInCard />
        </View>
      </View>
      <View style={styles.promises}>
        {promises.map(({ icon, text }) => (
          <View key={icon} style={styles.promise}>
            <Icon name={icon} size={20} tone="mint" />
            <Text variant={isPhone ? 'hint' : 'body'} tone="white">
              {text}
            </Text>
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  sideBySide: { flexDirection: 'row', gap: space.lg },
  words: { width: '100%', maxWidth: 408, gap: space.xxxl },
  tight: { gap: space.lg },
  promises: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.xxxl,
    rowGap: space.xs,
  },
  promise: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
