import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderWithServices } from '../../../tests/renderWithServices';
import { pressButton } from '../../../tests/userActions';
import { GameDayField } from '../GameDayField';

const THURSDAY_NOON = new Date(2026, 5, 4, 12);

function renderField(value: string | null = null) {
  const onChange = jest.fn();
  renderWithServices(
    <GameDayField value={value} nowMs={THURSDAY_NOON.getTime()} onChange={onChange} />
  );
  return onChange;
}

beforeEach(() => jest.useFakeTimers());

describe('GameDayField', () => {
  it('should limit the calendar to today and the next 60 days', async () => {
    renderField();

    await pressButton('Game day, Not set');

    expect(screen.getByTestId('date-picker').props).toMatchObject({
      minimumDate: new Date(2026, 5, 4),
      maximumDate: new Date(2026, 7, 3, 23, 59, 59, 999),
    });
  });

  it('should report the selected local date', async () => {
    const onChange = renderField();
    await pressButton('Game day, Not set');

    fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, new Date(2026, 5, 6, 23, 30));
    if (Platform.OS === 'ios') await pressButton('Done');

    expect(onChange.mock.calls).toEqual([['2026-06-06']]);
  });

  it('should open on today if the saved game day has passed', async () => {
    renderField('2026-06-01');

    await pressButton('Game day, Mon 1 Jun');

    expect(screen.getByTestId('date-picker')).toHaveProp('value', new Date(2026, 5, 4));
  });

  it('should clear the game day', async () => {
    const onChange = renderField('2026-06-06');

    await pressButton('Clear game day');

    expect(onChange).toHaveBeenCalledWith(null);
  });
});
