import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStore } from '@/services/token-store/token-store';

export const asyncTokenStore: TokenStore = {
  getItem: (key) => AsyncStorage.getItem(`token-${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`token-${key}`, value),
  removeItem: (key) => AsyncStorage.removeItem(`token-${key}`),
};
