import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The code that a local server prints when it lets in phones on its network. */
export const usePairing = create(
  persist(() => ({ code: '' }), {
    name: 'pairing',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function pairingHeaders(): Record<string, string> {
  const { code } = usePairing.getState();
  return code === '' ? {} : { 'X-Pairing-Code': encodeURIComponent(code) };
}
