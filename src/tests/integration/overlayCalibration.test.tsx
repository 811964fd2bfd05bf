import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { apiMock } from '../apiMock';
import { buildOverlay } from '../factories';
import { fillField, pressButton } from '../userActions';
import {
  getPreviewProps,
  getSavedBodies,
  OVERLAY_URL,
  renderCalibration,
  saveCalibration,
  selectTab,
} from './renderCalibration';

let mapHandle;

beforeEach(async () => {
  jest.useFakeTimers();
  mapHandle = await renderCalibration();
});
afterEach(() => jest.useRealTimers());

describe('editing the calibration', () => {
  it('should preview a typed value before it is saved', async () => {
    await selectTab('Size and angle');

    fireEvent.changeText(screen.getByLabelText('Angle'), '32');

    expect(getPreviewProps().bearing).toBe(32);
  });

  it('should show how a typed value was understood', async () => {
    await selectTab('Size and angle');

    await fillField('Width', '1,500 m');

    expect(screen.getByLabelText('Width')).toHaveDisplayValue('1500');
  });

  it('should fill both fields from a pasted position', async () => {
    await selectTab('Position');
    await fillField('Longitude', 'abc');

    await fillField('Latitude', '51.25, -1.75');

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('51.250000');
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-1.750000');
  });

  it('should keep the last valid width in the preview while the field is invalid', async () => {
    const { bounds } = getPreviewProps();
    await selectTab('Size and angle');

    await fillField('Width', '20001');

    expect(screen.getByText('Enter a width from 10 to 20,000 m.')).toBeOnTheScreen();
    expect(getPreviewProps().bounds).toEqual(bounds);
  });

  it('should offer a keyboard with a minus sign', async () => {
    const expected = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' });

    await selectTab('Position');

    expect(screen.getByLabelText('Longitude')).toHaveProp('keyboardType', expected);
  });

  it('should move 1 m per tap', async () => {
    await selectTab('Position');

    await pressButton('Move 1 m north');

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('49.600009');
  });

  it('should repeat a nudge only while its button is held', async () => {
    await selectTab('Size and angle');
    const button = screen.getByRole('button', { name: 'Make 1 m wider' });

    fireEvent(button, 'longPress');
    act(() => jest.advanceTimersByTime(800));
    fireEvent(button, 'pressOut');
    act(() => jest.advanceTimersByTime(800));

    expect(screen.getByLabelText('Width')).toHaveDisplayValue('511');
  });

  it('should replace invalid text when the overlay is centered on the map', async () => {
    await selectTab('Position');
    await fillField('Latitude', 'abc');
    await selectTab('Align');

    await pressButton('Center on map');
    await selectTab('Position');

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('50.000000');
  });

  it('should say where the overlay is after the camera has left it', async () => {
    fireEvent(screen.getByTestId('calibration-map'), 'regionChangeComplete');

    expect(await screen.findByText(/^Your image is 72\.\d\d km away/)).toBeOnTheScreen();
  });

  it('should not give the map an overlay that crosses the antimeridian', async () => {
    await selectTab('Position');

    await fillField('Longitude', '180');

    expect(screen.getByText(/can't cross longitude 180°/)).toBeOnTheScreen();
    expect(screen.queryByTestId('map-overlay')).toBeNull();
  });
});

describe('publishing the calibration', () => {
  beforeEach(() => selectTab('Position'));

  it('should show the saved settings on the Field Map', async () => {
    await selectTab('Align');
    fireEvent(screen.getByLabelText('Opacity'), 'valueChange', 85);

    await saveCalibration();

    expect(screen.getByTestId('field-map')).toContainElement(screen.getByTestId('map-overlay'));
    expect(getPreviewProps().opacity).toBe(0.85);
  });

  it('should reveal an invalid field on another tab instead of saving', async () => {
    await fillField('Latitude', '91');
    await selectTab('Size and angle');

    await pressButton('Save');

    expect(screen.getByText('Enter a latitude from -85 to 85.')).toBeOnTheScreen();
    expect(getSavedBodies()).toEqual([]);
  });

  it('should send the edits on Retry after a failure', async () => {
    apiMock.onPut(OVERLAY_URL).networkError();
    await fillField('Longitude', '−14,2');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Retry' });
    apiMock.onPut(OVERLAY_URL).reply(200, buildOverlay());

    await pressButton('Retry');
    await screen.findByText('Field map sent to all players');

    expect(getSavedBodies().at(-1).centerLng).toBe(-14.2);
  });

  it('should withdraw Retry when the failed settings are edited', async () => {
    apiMock.onPut(OVERLAY_URL).networkError();
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Retry' });

    await pressButton('Move 1 m east');

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('should abort a pending save when its edits are discarded', async () => {
    apiMock.onPut(OVERLAY_URL).reply(() => new Promise(() => undefined));
    await pressButton('Move 1 m east');
    await pressButton('Save');

    await pressButton('Back');
    await pressButton('Discard');

    expect(apiMock.history.put[0].signal.aborted).toBe(true);
  });

  it('should remove the overlay after a confirmation', async () => {
    apiMock.onDelete(OVERLAY_URL).reply(204);
    await selectTab('Image');

    await pressButton('Remove');
    await userEvent.press(screen.getAllByRole('button', { name: 'Remove' }).at(-1));
    await screen.findByText('Field map removed');

    expect(screen.queryByTestId('map-overlay')).toBeNull();
  });

  it('should leave the saved overlay unchanged when edits are discarded', async () => {
    await selectTab('Align');
    fireEvent(screen.getByLabelText('Opacity'), 'valueChange', 85);

    await pressButton('Back');
    await pressButton('Discard');

    expect(getPreviewProps().opacity).toBe(0.5);
  });
});

describe('matching two points', () => {
  beforeEach(async () => {
    await pressButton('Match 2 points');
    await pressButton('Mark point 1');
  });

  it('should hide the overlay while a landmark is marked on the map', () => {
    expect(screen.getByText('Point 1 on the satellite map')).toBeOnTheScreen();
    expect(screen.queryByTestId('map-overlay')).toBeNull();
  });

  it('should zoom the map with a button', async () => {
    await pressButton('Zoom in');

    expect(mapHandle.setCamera.mock.lastCall[0]).toEqual({
      center: { latitude: 50, longitude: 15 },
      zoom: 17,
    });
  });

  it('should explain that two points are too close together', async () => {
    await pressButton('Mark point 1');

    await pressButton('Mark point 2');

    expect(screen.getByRole('alert')).toHaveTextContent(/too close together/);
  });

  it('should return to the previous step on Back', async () => {
    await pressButton('Back');

    expect(screen.getByText('Point 1 on your image')).toBeOnTheScreen();
  });
});
