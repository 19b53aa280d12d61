import type { KeyValueStorage, TokenStorage } from '../../src/platform/storage';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly state: Record<string, string> = {};

  async getItem(key: string): Promise<string | null> {
    return this.state[key] ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.state[key] = value;
  }

  async removeItem(key: string): Promise<void> {
    delete this.state[key];
  }

  async getAllKeys(): Promise<string[]> {
    return Object.keys(this.state);
  }
}

export class FakeTokenStorage implements TokenStorage {
  readonly state: { token: string | null } = { token: null };

  async getToken(): Promise<string | null> {
    return this.state.token;
  }

  async setToken(token: string): Promise<void> {
    this.state.token = token;
  }

  async clearToken(): Promise<void> {
    this.state.token = null;
  }
}
