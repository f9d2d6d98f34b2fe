import { reloadAppAsync } from 'expo';
import * as Updates from 'expo-updates';

export function reloadApp(): Promise<void> {
  // Updates.reloadAsync rejects in development and in a build without an update server.
  return Updates.isEnabled && !__DEV__ ? Updates.reloadAsync() : reloadAppAsync();
}
