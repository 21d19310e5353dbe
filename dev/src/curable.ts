// Faults that the person at the terminal can mend, told without a stack trace.
export class Curable extends Error {}

export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof Curable ? `\n${error.message}` : error);
    process.exit(1);
  }
}
