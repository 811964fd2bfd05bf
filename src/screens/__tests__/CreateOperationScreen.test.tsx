import { render, screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../tests/userActions';
import { CreateOperationScreen } from '../CreateOperationScreen';

function renderScreen() {
  const onNext = jest.fn();
  render(
    <CreateOperationScreen nowMs={0} onDirtyChange={jest.fn()} onNext={onNext} onBack={jest.fn()} />
  );
  return onNext;
}

async function fillForm(name: string, password: string, repeatedPassword: string) {
  await fillField('Operation name', name);
  await fillField('Operation password', password);
  await fillField('Repeat password', repeatedPassword);
}

beforeEach(() => jest.useFakeTimers());

describe('CreateOperationScreen', () => {
  it('should submit the normalized name and password', async () => {
    const onNext = renderScreen();
    await fillForm(' Pine  Ridge ', 'pine ', 'pine');

    await pressButton('Next: forces and units');

    expect(onNext).toHaveBeenCalledWith({
      name: 'Pine Ridge',
      password: 'pine',
      repeatedPassword: 'pine',
      gameDay: null,
    });
  });

  it('should show an error beside each empty field', async () => {
    renderScreen();

    await pressButton('Next: forces and units');

    expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
      'Enter an operation name.',
      'Enter a password.',
      'Repeat the password.',
    ]);
  });

  it('should not continue while the passwords differ', async () => {
    const onNext = renderScreen();
    await fillForm('Pine Ridge', 'pine', 'pint');

    await pressButton('Next: forces and units');

    expect(screen.getByText("The passwords don't match.")).toBeOnTheScreen();
    expect(onNext).not.toHaveBeenCalled();
  });

  it('should clear the mismatch when the first password is corrected', async () => {
    renderScreen();
    await fillForm('Pine Ridge', 'pint', 'pine');

    await fillField('Operation password', 'pine');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('should count the name in code points without surrounding spaces', async () => {
    renderScreen();

    await fillField('Operation name', ' Raid 🌲 ');

    expect(screen.getByText('6/40')).toBeOnTheScreen();
  });
});
