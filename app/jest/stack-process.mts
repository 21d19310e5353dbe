// The real server and the stand-ins, for as long as the Jest run that started them lasts.
import { startTestStack } from '../../test/support/stack';

const stack = await startTestStack();
process.send?.({ url: stack.url, standInsUrl: stack.standInsUrl });
process.once('disconnect', () => void stack.stop());
