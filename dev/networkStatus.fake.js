/** Fakes netinfo on `switches.isOffline`. Call `notifyListeners` after changing that switch. */
export function createFakeNetworkStatus({switches}) {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(!switches.isOffline);
      return () => listeners.delete(listener);
    },
    notifyListeners: () => listeners.forEach((listener) => listener(!switches.isOffline)),
  };
}
