import { fireEvent, render, screen } from '@testing-library/react-native';

import { advanceTime } from '../../../tests/advanceTime';
import { SosButton } from '../SosButton';

const onRaise = jest.fn();
const onTap = jest.fn();

async function holdButton(durationMs: number) {
  fireEvent(screen.getByRole('button'), 'pressIn');
  await advanceTime(durationMs);
  fireEvent(screen.getByRole('button'), 'pressOut');
  fireEvent.press(screen.getByRole('button'));
}

beforeEach(() => {
  jest.useFakeTimers();
  onRaise.mockClear();
  onTap.mockClear();
  render(<SosButton onRaise={onRaise} onTap={onTap} />);
});

describe('SosButton', () => {
  it.each([2_000, 10_000])('should raise one SOS when it is held for %i ms', async (durationMs) => {
    await holdButton(durationMs);

    expect(onRaise).toHaveBeenCalledTimes(1);
  });

  it('should not add up two shorter holds', async () => {
    await holdButton(1_999);
    await holdButton(1_999);
    await advanceTime(5_000);

    expect(onRaise).not.toHaveBeenCalled();
  });

  it('should report an incomplete hold as a tap', async () => {
    await holdButton(500);

    expect(onTap).toHaveBeenCalledTimes(1);
  });

  it('should not report the release of a complete hold as a tap', async () => {
    await holdButton(2_000);

    expect(onTap).not.toHaveBeenCalled();
  });

  it("should raise an SOS through the screen reader's action", () => {
    fireEvent(screen.getByRole('button'), 'accessibilityAction', {
      nativeEvent: { actionName: 'raiseSos' },
    });

    expect(onRaise).toHaveBeenCalledTimes(1);
  });
});
