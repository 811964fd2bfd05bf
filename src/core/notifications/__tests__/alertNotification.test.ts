import { buildAlert } from '../../../tests/factories';
import { buildAlertNotification } from '../alertNotification';

const OWN_PLAYER_NUMBER = 1;

function buildNotification(alertFields) {
  return buildAlertNotification(buildAlert(alertFields), OWN_PLAYER_NUMBER);
}

describe('buildAlertNotification', () => {
  it.each([
    ['Needs help at 33U VQ 42192 94465.', {}],
    [
      'Needs help. Last seen at 33U VQ 42192 94465.',
      { positionReceivedAt: '2026-06-06T09:56:00Z' },
    ],
    ['Needs help. Position unknown.', { lat: null, lng: null, positionReceivedAt: null }],
  ])('should describe an SOS as "%s"', (body, alertFields) => {
    expect(buildNotification(alertFields)).toEqual({ id: 'alert-1', title: 'SOS from Juno', body });
  });

  it("should use an announcement's message as the body", () => {
    expect(buildNotification({ kind: 'announcement', message: 'Cease fire' })).toMatchObject({
      title: 'Announcement from Juno',
      body: 'Cease fire',
    });
  });

  it('should return null for the own alert', () => {
    expect(buildNotification({ senderPlayerNumber: 1 })).toBeNull();
  });

  it('should name who acknowledged the own SOS', () => {
    expect(buildNotification({ senderPlayerNumber: 1, acknowledgedCallsigns: ['Mako'] })).toEqual({
      id: 'alert-1:acknowledged',
      title: 'Your SOS was acknowledged',
      body: 'Seen by Mako.',
    });
  });
});
