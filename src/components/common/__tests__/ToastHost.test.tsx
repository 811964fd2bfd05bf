import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { showNoticeToast } from '../../../services/toasts';
import { advanceTime } from '../../../tests/advanceTime';
import { pressButton } from '../../../tests/userActions';
import { BottomSheet } from '../BottomSheet';
import { ToastHost } from '../ToastHost';

jest.useFakeTimers();

const NOTICE = 'You are no longer a marshal';

function ScreenWithSheet({ isSheetVisible }) {
  return (
    <>
      <ToastHost />
      <BottomSheet isVisible={isSheetVisible} />
    </>
  );
}

describe('a notice shown over a sheet', () => {
  beforeEach(() => {
    render(<ScreenWithSheet isSheetVisible />);
    act(() => showNoticeToast(NOTICE));
  });

  it('should be announced to the screen reader', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(NOTICE);
  });

  it('should stay when the sheet closes', () => {
    screen.rerender(<ScreenWithSheet isSheetVisible={false} />);

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  it('should hide when its close button is pressed', async () => {
    await pressButton('Hide notice');

    expect(screen.queryByText(NOTICE)).toBeNull();
  });

  it('should not return after it has timed out', async () => {
    await advanceTime(9_000);

    screen.rerender(<ScreenWithSheet isSheetVisible={false} />);

    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});
