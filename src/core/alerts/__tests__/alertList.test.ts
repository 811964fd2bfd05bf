import { buildAlert } from '../../../tests/factories';
import { applyAlertResponse, applyServerList, closeAlert } from '../alertList';

const SOS = buildAlert({ createdAt: '2026-06-06T10:00:00Z' });
const LIST = { alerts: [SOS], closedAlertIds: [] };
const EARLIER_TIME = '2026-06-06T09:59:59Z';
const LATER_TIME = '2026-06-06T10:00:01Z';

describe('applyServerList', () => {
  it('should close an alert that a later list omits', () => {
    expect(applyServerList(LIST, [], LATER_TIME)).toEqual({
      alerts: [],
      closedAlertIds: ['alert-1'],
    });
  });

  it('should keep an alert that an earlier list omits', () => {
    expect(applyServerList(LIST, [], EARLIER_TIME).alerts).toEqual([SOS]);
  });

  it('should show a closed alert that the server still lists', () => {
    expect(applyServerList(closeAlert(LIST, 'alert-1'), [SOS], LATER_TIME).alerts).toEqual([SOS]);
  });
});

describe('applyAlertResponse', () => {
  it('should replace the alert with the same id', () => {
    const acknowledgedSos = { ...SOS, acknowledgedCallsigns: ['Mako'] };

    expect(applyAlertResponse(LIST, acknowledgedSos).alerts).toEqual([acknowledgedSos]);
  });

  it('should not restore a closed alert', () => {
    expect(applyAlertResponse(closeAlert(LIST, 'alert-1'), SOS).alerts).toEqual([]);
  });

  it('should close an SOS that the response reports as cleared', () => {
    expect(applyAlertResponse(LIST, { ...SOS, expiresAt: LATER_TIME }).alerts).toEqual([]);
  });
});
