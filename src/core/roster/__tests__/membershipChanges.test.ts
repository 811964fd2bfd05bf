import { buildOperation } from '../../../tests/factories';
import { describeMembershipChanges } from '../membershipChanges';

const { forces } = buildOperation();
const MEMBERSHIP = { unitId: 'red-alpha', isMarshal: false, unlockedUnitIds: [] };

function describeChanges(previous, current) {
  return describeMembershipChanges(
    { ...MEMBERSHIP, ...previous },
    { ...MEMBERSHIP, ...current },
    forces
  );
}

describe('describeMembershipChanges', () => {
  it.each([
    ['You are now in BLUE FORCE / Beta.', {}, { unitId: 'blue-beta' }],
    ['You are now a marshal and see every force.', {}, { isMarshal: true }],
    ['You are no longer a marshal.', { isMarshal: true }, {}],
    [
      'You no longer see BLUE FORCE / Beta: the password was changed.',
      { unlockedUnitIds: ['blue-beta'] },
      {},
    ],
  ])('should return "%s"', (expectedSentence, previous, current) => {
    expect(describeChanges(previous, current)).toEqual([expectedSentence]);
  });

  it.each([
    ['no change', {}, {}],
    ['a new unlock', {}, { unlockedUnitIds: ['blue-beta'] }],
    ['the unlock of a deleted unit', { unlockedUnitIds: ['deleted-unit'] }, {}],
    [
      "a marshal's revoked unlock",
      { isMarshal: true, unlockedUnitIds: ['blue-beta'] },
      { isMarshal: true },
    ],
  ])('should return nothing for %s', (_description, previous, current) => {
    expect(describeChanges(previous, current)).toEqual([]);
  });

  it('should not blame a password for an unlock that a move ended', () => {
    expect(describeChanges({ unlockedUnitIds: ['blue-beta'] }, { unitId: 'blue-alpha' })).toEqual([
      'You are now in BLUE FORCE / Alpha.',
    ]);
  });
});
