import { waitFor } from '@testing-library/react-native';

import { advanceTime } from '../../tests/advanceTime';
import { createFakeDevice, createFakeLocationService } from '../../tests/fakeDevice';
import { renderHookWithServices } from '../../tests/renderWithServices';
import { useLocationAccess } from '../useLocationAccess';

function renderAccess(location) {
  return renderHookWithServices(useLocationAccess, { device: createFakeDevice({ location }) });
}

describe('useLocationAccess', () => {
  beforeEach(() => jest.useFakeTimers());

  it('should return the answer to the prompt that it shows for undetermined access', async () => {
    const location = createFakeLocationService('undetermined');
    location.requestAccess.mockResolvedValue('granted');

    const { result } = renderAccess(location);

    await waitFor(() => expect(result.current.access).toBe('granted'));
  });

  it('should not prompt after a denial', async () => {
    const location = createFakeLocationService('denied');

    const { result } = renderAccess(location);
    await waitFor(() => expect(result.current.access).toBe('denied'));

    expect(location.requestAccess).not.toHaveBeenCalled();
  });

  it('should notice that location services were switched off', async () => {
    const location = createFakeLocationService('granted');
    const { result } = renderAccess(location);
    await waitFor(() => expect(result.current.access).toBe('granted'));

    location.getAccess.mockResolvedValue('servicesOff');
    await advanceTime(3_000);

    expect(result.current.access).toBe('servicesOff');
  });
});
