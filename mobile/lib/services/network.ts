import NetInfo from '@react-native-community/netinfo';

/**
 * Reports when a network connects or disconnects, whether or not it reaches the server.
 * Returns an unsubscribe function.
 */
export function onNetworkChange(handler: (isConnected: boolean) => void): () => void {
  let connectedType: string | undefined;
  return NetInfo.addEventListener((state) => {
    const isConnected = state.isConnected !== false;
    // A switch between Wi-Fi and mobile data leaves sockets dead, but does not close them.
    if (isConnected && connectedType && connectedType !== state.type) handler(false);
    connectedType = isConnected ? state.type : undefined;
    handler(isConnected);
  });
}
