/** Page text and order codes travel in the clear only from a development build. */
export function backendAddress(): string | null {
  const address = process.env.EXPO_PUBLIC_BACKEND_URL ?? '';
  const isAllowed = address.startsWith('https://') || (__DEV__ && address.startsWith('http://'));
  return isAllowed ? address.replace(/\/+$/, '') : null;
}
