import { buildInviteLink, parseInviteToken } from '../inviteLink';

const TOKEN = 'Zk3-vQ9_aB1cD2eF3gH4iw';

describe('buildInviteLink', () => {
  it.each([
    ['https://games.example', `https://games.example/invite#${TOKEN}`],
    ['https://games.example/api/', `https://games.example/api/invite#${TOKEN}`],
  ])('should put the token in the fragment of a page under %s', (apiUrl, expectedLink) => {
    expect(buildInviteLink(apiUrl, TOKEN)).toBe(expectedLink);
  });
});

describe('parseInviteToken', () => {
  it.each([
    `squadgrid://invite/${TOKEN}`,
    `https://games.example/invite#${TOKEN}`,
    `http://192.168.1.5:8000/api/invite#${TOKEN}`,
    `https://games.example/invite?utm_source=chat#${TOKEN}`,
    ` HTTPS://games.example/invite#${TOKEN}\n`,
  ])('should read the token of %j', (text) => {
    expect(parseInviteToken(text)).toBe(TOKEN);
  });

  it.each([
    '',
    TOKEN,
    'WIFI:S:Safe zone;T:WPA;P:password;;',
    `https://games.example/menu#${TOKEN}`,
    'https://games.example/invite#Zk3-vQ9',
    `squadgrid://invite/${TOKEN}/../end`,
    `squadgrid://invite/${TOKEN.repeat(3)}`,
    'squadgrid://expo-development-client/?url=http%3A%2F%2F192.168.1.5%3A8081',
  ])('should return null for %j', (text) => {
    expect(parseInviteToken(text)).toBeNull();
  });
});
