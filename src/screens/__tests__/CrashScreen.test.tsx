import { fireEvent, render, screen } from '@testing-library/react-native';

import { CrashScreen } from '../CrashScreen';

describe('CrashScreen', () => {
  it('should call onRestart when Restart is pressed', () => {
    const onRestart = jest.fn();
    render(<CrashScreen onRestart={onRestart} />);

    fireEvent.press(screen.getByRole('button', { name: 'Restart' }));

    expect(onRestart).toHaveBeenCalledTimes(1);
  });
});
