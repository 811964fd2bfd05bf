import { fireEvent, render, screen } from '@testing-library/react-native';

import { BottomSheet } from '../BottomSheet';

describe('BottomSheet', () => {
  it.each([
    ['Android Back', 'requestClose'],
    ["VoiceOver's escape gesture", 'accessibilityEscape'],
  ])('should call onDismiss on %s', (_gesture, eventName) => {
    const onDismiss = jest.fn();
    render(<BottomSheet isVisible title="Ghost" onDismiss={onDismiss} />);

    fireEvent(screen.getByText('Ghost'), eventName);

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});
