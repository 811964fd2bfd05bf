import { act, screen, waitFor } from '@testing-library/react-native';

import { encodeOverlayImage, pickImage } from '../../services/imagePicking';
import { advanceTime } from '../advanceTime';
import { apiMock, getRequests } from '../apiMock';
import { buildErrorResponse } from '../factories';
import { fillField, pressButton } from '../userActions';
import {
  getPreviewProps,
  getSavedBodies,
  OVERLAY_URL,
  renderCalibration,
  saveCalibration,
  selectTab,
} from './renderCalibration';

jest.mock('../../services/imagePicking');

const UPLOAD_URL = `${OVERLAY_URL}/image`;
const STAGED_IMAGE = {
  imagePath: `${OVERLAY_URL}/images/image-2.png`,
  imageWidthPx: 640,
  imageHeightPx: 480,
};

async function replaceImage() {
  await selectTab('Image');
  await pressButton('Replace image');
}

async function startPendingUpload() {
  apiMock
    .onPost(UPLOAD_URL)
    .reply(
      ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject))
    );
  await renderCalibration(null);
  await pressButton('Choose image');
  await waitFor(() => expect(getRequests(UPLOAD_URL)).toHaveLength(1));
  return getRequests(UPLOAD_URL)[0];
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(pickImage).mockReset().mockResolvedValue({ uri: 'file:///picked.png' });
  jest
    .mocked(encodeOverlayImage)
    .mockResolvedValue({ uri: 'file:///encoded.png', name: 'overlay.png', type: 'image/png' });
  apiMock.onPost(UPLOAD_URL).reply(200, STAGED_IMAGE);
});

describe('uploading an overlay image', () => {
  it('should place the first image at the center of the map', async () => {
    await renderCalibration(null);

    await pressButton('Choose image');
    await saveCalibration();

    expect(getSavedBodies()).toEqual([
      {
        imagePath: STAGED_IMAGE.imagePath,
        centerLat: 50,
        centerLng: 15,
        widthMeters: 1000,
        rotationDeg: 0,
        opacity: 0.7,
      },
    ]);
  });

  it('should keep the calibration when the image is replaced', async () => {
    await renderCalibration();

    await replaceImage();
    await waitFor(() => expect(getPreviewProps().image.uri).toBe('file:///encoded.png'));
    await saveCalibration();

    expect(getSavedBodies()).toMatchObject([
      { imagePath: STAGED_IMAGE.imagePath, centerLat: 49.6, widthMeters: 500 },
    ]);
  });

  it('should show the progress', async () => {
    const request = await startPendingUpload();

    act(() => request.onUploadProgress({ progress: 0.4 }));

    expect(await screen.findByRole('progressbar', { name: 'Upload' })).toHaveAccessibilityValue({
      now: 40,
    });
  });

  it('should abort the request without an error when it is cancelled', async () => {
    const request = await startPendingUpload();

    await pressButton('Cancel upload');
    await advanceTime(100);

    expect(request.signal.aborted).toBe(true);
    expect(screen.getByText('Add your field map')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('should upload nothing if the picker is dismissed', async () => {
    jest.mocked(pickImage).mockResolvedValue(null);
    await renderCalibration(null);

    await pressButton('Choose image');
    await screen.findByRole('button', { name: 'Choose image', busy: false });

    expect(getRequests(UPLOAD_URL)).toEqual([]);
  });

  it('should explain an image that the phone cannot decode', async () => {
    jest.mocked(encodeOverlayImage).mockRejectedValue(new Error('decoding failed'));
    await renderCalibration(null);

    await pressButton('Choose image');

    expect(
      await screen.findByText("That image can't be read. Choose a JPEG or PNG.")
    ).toBeOnTheScreen();
  });

  it('should keep the previous overlay after a failure', async () => {
    apiMock.onPost(UPLOAD_URL).networkError();
    await renderCalibration();

    await replaceImage();
    await screen.findByText(/^Upload failed/);

    expect(getPreviewProps().image.uri).toContain('image-1.png');
  });

  it('should send the same file on Retry after a network failure', async () => {
    apiMock.onPost(UPLOAD_URL).networkError();
    await renderCalibration(null);
    await pressButton('Choose image');
    await screen.findByText(/^Upload failed/);
    apiMock.onPost(UPLOAD_URL).reply(200, STAGED_IMAGE);

    await pressButton('Retry');

    expect(await screen.findByTestId('map-overlay')).toHaveProp('image', {
      uri: 'file:///encoded.png',
    });
    expect(pickImage).toHaveBeenCalledTimes(1);
  });

  it('should keep edits made between a failure and Retry', async () => {
    apiMock.onPost(UPLOAD_URL).networkError();
    await renderCalibration();
    await replaceImage();
    await screen.findByText(/^Upload failed/);
    await selectTab('Position');
    await fillField('Latitude', '48');
    apiMock.onPost(UPLOAD_URL).reply(200, STAGED_IMAGE);

    await pressButton('Retry');
    await waitFor(() => expect(getPreviewProps().image.uri).toBe('file:///encoded.png'));

    expect(await screen.findByLabelText('Latitude')).toHaveDisplayValue('48.000000');
  });

  it('should open the picker on Retry after the server refused the file', async () => {
    apiMock.onPost(UPLOAD_URL).reply(422, buildErrorResponse('invalid_image'));
    await renderCalibration(null);
    await pressButton('Choose image');

    await pressButton('Retry');

    expect(pickImage).toHaveBeenCalledTimes(2);
  });
});
