import { formatAcknowledgements, formatSosAge } from '../sosDetails';

describe('formatAcknowledgements', () => {
  it.each([
    [0, [], null],
    [2, ['Juno', 'Rook'], 'Acknowledged by Juno, Rook'],
    [9, ['Juno', 'Rook', 'Mako', 'Ghost', 'Talon'], 'Acknowledged by Juno, Rook, Mako and 6 more'],
  ])('should describe %i acknowledgements', (count, acknowledgedCallsigns, expected) => {
    const acknowledgedPlayerNumbers = Array.from({ length: count }, (_, index) => index);

    expect(formatAcknowledgements({ acknowledgedPlayerNumbers, acknowledgedCallsigns })).toBe(
      expected
    );
  });
});

describe('formatSosAge', () => {
  it.each([
    ['2026-06-06T09:59:55Z', 'Raised 2 min ago'],
    ['2026-06-06T09:50:00Z', 'Raised 2 min ago · Position from 12 min ago'],
  ])('should describe an SOS of 10:00 with a position of %s', (positionReceivedAt, expected) => {
    const sos = { createdAt: '2026-06-06T10:00:00Z', positionReceivedAt };

    expect(formatSosAge(sos, Date.parse('2026-06-06T10:02:00Z'))).toBe(expected);
  });
});
