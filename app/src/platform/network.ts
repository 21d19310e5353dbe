// What the system believes about the network. It is often wrong, so it only prompts a check.
import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from './server-url';

export function watchNetwork(onHint: (connected: boolean) => void): () => void {
  // Left alone, NetInfo polls Google from its first listener on.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => onHint(state.isConnected !== false));
}
