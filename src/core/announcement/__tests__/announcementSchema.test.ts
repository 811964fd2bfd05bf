import { announcementSchema } from '../announcementSchema';

function getFirstError(message) {
  return announcementSchema.safeParse({ message }).error?.issues[0].message;
}

describe('announcementSchema', () => {
  it('should join pasted lines with single spaces', () => {
    expect(announcementSchema.parse({ message: ' Lunch\r\n\nat 13:00 ' })).toEqual({
      message: 'Lunch at 13:00',
    });
  });

  it('should count an emoji as one character', () => {
    expect(getFirstError('🚩'.repeat(140))).toBeUndefined();
  });

  it('should reject 141 characters', () => {
    expect(getFirstError('a'.repeat(141))).toBe('Use at most 140 characters.');
  });
});
