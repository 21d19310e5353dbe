// Apple's and Google's sign-in buttons, in the colours and the system face that each asks for.
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { t } from '../../text/t';
import { Icon } from '../../ui/icon';
import { Pressable } from '../../ui/pressable';
import { radius, space } from '../../ui/tokens';

const brands = {
  apple: { logo: 'logos:apple', ink: '#FFFFFF', face: { backgroundColor: '#000000' } },
  google: {
    logo: 'logos:google-icon',
    ink: '#1F1F1F',
    face: { backgroundColor: '#FFFFFF', borderColor: '#747775' },
  },
} as const;

interface ProviderButtonProps {
  provider: keyof typeof brands;
  disabled: boolean;
  onPress: () => void;
}

export function ProviderButton({ provider, disabled, onPress }: ProviderButtonProps): ReactNode {
  const { logo, ink, face } = brands[provider];
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.button, face, (pressed || disabled) && styles.dimmed]}
    >
      <Icon name={logo} />
      <Text maxFontSizeMultiplier={1.4} style={[styles.label, { color: ink }]}>
        {t.welcome.providers[provider]}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    minHeight: 58,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  dimmed: { opacity: 0.7 },
  label: { fontSize: 20, fontWeight: '500' },
});
