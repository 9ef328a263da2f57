import type { TokenStore } from '../../src/services/device';

const TOKEN_STORAGE_KEY = 'dev.token';

export const previewTokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_STORAGE_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};
