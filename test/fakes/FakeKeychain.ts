import type { Keychain } from '../../src/core/platform/AccountServices';

export class FakeKeychain implements Keychain {
  secret: string | null = null;

  async readSecret(): Promise<string | null> {
    return this.secret;
  }

  async writeSecret(secret: string): Promise<void> {
    this.secret = secret;
  }

  async removeSecret(): Promise<void> {
    this.secret = null;
  }
}
