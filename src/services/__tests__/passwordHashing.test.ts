import { createPasswordCredentials, hashPassword } from '../passwordHashing';

describe('hashPassword', () => {
  it.each([
    ['a precomposed accent', 'Jos\u00e9 1'],
    ['a combining accent', 'Jose\u0301 1'],
    ['surrounding spaces', ' Jos\u00e9 1 '],
  ])('should give the same SHA-256 for a password with %s', async (_description, password) => {
    await expect(hashPassword('0123456789abcdef0123456789abcdef', password)).resolves.toBe(
      'c78692c00188f36c42778e5c52efb628cbcc068a74b86279030a6b35a57c0b77'
    );
  });
});

describe('createPasswordCredentials', () => {
  it('should generate a salt of 32 hex characters', async () => {
    const { salt } = await createPasswordCredentials('ridge');

    expect(salt).toMatch(/^[0-9a-f]{32}$/);
  });

  it('should give equal passwords different hashes', async () => {
    const first = await createPasswordCredentials('ridge');
    const second = await createPasswordCredentials('ridge');

    expect(first.passwordHash).not.toBe(second.passwordHash);
  });

  it('should give a hash that a joining device can reproduce from the salt', async () => {
    const { salt, passwordHash } = await createPasswordCredentials('ridge');

    await expect(hashPassword(salt, 'ridge')).resolves.toBe(passwordHash);
  });
});
