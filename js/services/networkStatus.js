import NetInfo from '@react-native-community/netinfo';

export function createNetworkStatus() {
  // By default the library polls a web server on iOS. Without that request, only isConnected is meaningful.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected === true))};
}
