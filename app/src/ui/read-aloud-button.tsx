// A button that says a text, for a child who cannot read it yet.
import type { ReactNode } from 'react';
import { t } from '../text/t';
import { Button, type ButtonProps } from './button';
import { useSpeech } from './use-speech';

interface ReadAloudButtonProps extends Partial<Omit<ButtonProps, 'onPress' | 'icon'>> {
  text: string;
  /** Leave it out for the app's own words. */
  language?: string;
}

export function ReadAloudButton({
  text,
  language,
  label,
  ...look
}: ReadAloudButtonProps): ReactNode {
  const { speaking, say, stop } = useSpeech();
  return (
    <Button
      tone="sky"
      {...look}
      label={speaking ? t.voice.stop : (label ?? t.voice.readAloud)}
      icon={speaking ? 'ph:stop-fill' : 'ph:speaker-high-fill'}
      onPress={speaking ? stop : () => say(text, { language })}
    />
  );
}
