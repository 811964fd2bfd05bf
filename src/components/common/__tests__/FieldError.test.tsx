import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FieldError } from '../FieldError';

describe('FieldError', () => {
  it('should announce each message to the screen reader once', () => {
    render(<FieldError message="Enter a callsign." />);

    screen.rerender(<FieldError message="Enter a callsign." />);
    screen.rerender(<FieldError message="Use at least 2 characters." />);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['Enter a callsign.'],
      ['Use at least 2 characters.'],
    ]);
  });
});
