/** `revocations` holds the tokens of ended sessions that the server has not yet been told about. */
export type TokenKey = 'session' | 'revocations';

export interface TokenStore {
  getItem(key: TokenKey): Promise<string | null>;
  setItem(key: TokenKey, value: string): Promise<void>;
  removeItem(key: TokenKey): Promise<void>;
}
