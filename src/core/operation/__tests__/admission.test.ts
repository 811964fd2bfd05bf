import { buildOperation } from '../../../tests/factories';
import { getJoinRefusal, getRequiredForceId } from '../admission';

const LOCKED = { areForcesLocked: true };

describe('getJoinRefusal', () => {
  it.each([
    ['a new player', {}, undefined, null],
    ['a removed player with an invite', { isRemoved: true }, 'red', 'removed'],
    ['an invite to a deleted force', {}, 'green', 'inviteReplaced'],
    ['a new player with an invite while locked', LOCKED, 'red', 'forcesLocked'],
    [
      'an invite to another force while locked',
      { ...LOCKED, ownForceId: 'blue' },
      'red',
      'forcesLocked',
    ],
    ['an invite to the own force while locked', { ...LOCKED, ownForceId: 'red' }, 'red', null],
    ['the commander while locked', { ...LOCKED, isCommander: true }, undefined, null],
  ])('should predict the response for %s', (_, fields, invitedForceId, expected) => {
    expect(getJoinRefusal(buildOperation(fields), invitedForceId)).toBe(expected);
  });
});

describe('getRequiredForceId', () => {
  it.each([
    ['a returning player while unlocked', { ownForceId: 'red' }],
    ['the commander while locked', { ...LOCKED, ownForceId: 'red', isCommander: true }],
  ])('should require no force for %s', (_, fields) => {
    expect(getRequiredForceId(buildOperation(fields))).toBeNull();
  });
});
