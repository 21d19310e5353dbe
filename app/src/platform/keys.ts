// iOS and Android work a control from a keyboard by themselves.

export function pressOnSpace(_press: () => void): object {
  return {};
}
