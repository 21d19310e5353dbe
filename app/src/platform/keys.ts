// iOS and Android work controls from a keyboard, and move the focus to a new screen, by themselves.

export function pressOnSpace(_press: () => void): object {
  return {};
}

export function takeFocus(_screen: unknown): void {}
