// A screen's outermost view, which shrinks to stay above the keyboard.
import { useState, type ReactNode } from 'react';
import { Dimensions, KeyboardAvoidingView, type KeyboardAvoidingViewProps } from 'react-native';

export function KeyboardRoom(props: KeyboardAvoidingViewProps): ReactNode {
  // React Native measures from the parent's top, which a banner may have pushed down.
  const [above, setAbove] = useState(0);
  return (
    <KeyboardAvoidingView
      {...props}
      behavior="padding"
      keyboardVerticalOffset={above}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.height > 0) setAbove(Dimensions.get('window').height - layout.height);
      }}
    />
  );
}
