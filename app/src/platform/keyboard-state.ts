/** Anything lower is a toolbar, such as the one that comes with a hardware keyboard. */
export const LEAST_KEYBOARD_HEIGHT = 150;

export interface KeyboardState {
  open: boolean;
  /** How much of the window it hides that `KeyboardAvoidingView` cannot know of. */
  covered: number;
}
