import { render, screen, userEvent } from '@testing-library/react-native';

import { addForce, type StructureDraft } from '../../core/operation';
import { fillField, pressButton } from '../../tests/userActions';
import { StructureEditorScreen } from '../StructureEditorScreen';

const ALPHA = { name: 'Alpha', password: null };
const BETA = { name: 'Beta', password: 'bravo' };
const BLUE = { name: 'BLUE FORCE', color: '#1D63D8', units: [ALPHA, BETA] };
const RED = { name: 'RED FORCE', color: '#CF2E2E', units: [] };

function renderScreen(forces: StructureDraft = [BLUE, RED], isSaving = false) {
  const onChangeForces = jest.fn();
  render(
    <StructureEditorScreen
      forces={forces}
      isSaving={isSaving}
      onChangeForces={onChangeForces}
      onSave={jest.fn()}
      onBack={jest.fn()}
    />
  );
  return onChangeForces;
}

beforeEach(() => jest.useFakeTimers());

describe('StructureEditorScreen forces', () => {
  it('should say that Save adds Alpha to a force without units', () => {
    renderScreen();

    expect(screen.getByText('No units yet. Saving adds Alpha.')).toBeOnTheScreen();
  });

  it('should change the name and color of a force', async () => {
    const onChangeForces = renderScreen();

    await pressButton('Edit RED FORCE');
    await fillField('Force name', 'Militia');
    await userEvent.press(screen.getByRole('radio', { name: 'Tan' }));
    await pressButton('Done');

    expect(onChangeForces).toHaveBeenCalledWith([
      BLUE,
      { name: 'Militia', color: '#9A6200', units: [] },
    ]);
  });

  it('should disable the color of another force', async () => {
    renderScreen();

    await pressButton('Edit RED FORCE');

    expect(screen.getByRole('radio', { name: 'Blue, used by another force' })).toBeDisabled();
  });

  it('should reject the name of another force', async () => {
    const onChangeForces = renderScreen();

    await pressButton('Edit RED FORCE');
    await fillField('Force name', 'blue force');
    await pressButton('Done');

    expect(screen.getByText('Another force has this name.')).toBeOnTheScreen();
    expect(onChangeForces).not.toHaveBeenCalled();
  });

  it('should delete a force without units immediately', async () => {
    const onChangeForces = renderScreen();

    await pressButton('Delete RED FORCE');

    expect(onChangeForces).toHaveBeenCalledWith([BLUE]);
  });

  it('should delete a force with units after a confirmation', async () => {
    const onChangeForces = renderScreen();

    await pressButton('Delete BLUE FORCE');
    await pressButton('Delete');

    expect(onChangeForces.mock.calls).toEqual([[[RED]]]);
  });

  it('should disable deleting the last force', () => {
    renderScreen([BLUE]);

    expect(screen.getByRole('button', { name: 'Delete BLUE FORCE' })).toBeDisabled();
  });

  it('should state the limit in place of Add force at four forces', () => {
    renderScreen(addForce(addForce([BLUE, RED])));

    expect(screen.getByText('An operation can have up to 4 forces.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add force' })).toBeNull();
  });

  it('should ignore edits while saving', async () => {
    const onChangeForces = renderScreen([BLUE, RED], true);

    await userEvent.press(screen.getByText('Add force', { includeHiddenElements: true }));

    expect(onChangeForces).not.toHaveBeenCalled();
  });
});

describe('StructureEditorScreen units', () => {
  it('should add a unit with one press', async () => {
    const onChangeForces = renderScreen();

    await pressButton('Add unit to RED FORCE');

    expect(onChangeForces).toHaveBeenCalledWith([BLUE, { ...RED, units: [ALPHA] }]);
  });

  it('should set a unit password', async () => {
    const onChangeForces = renderScreen([BLUE]);

    await pressButton('Add password for Alpha in BLUE FORCE');
    await fillField('Unit password', 'alfa');
    await pressButton('Done');

    expect(onChangeForces).toHaveBeenCalledWith([
      { ...BLUE, units: [{ name: 'Alpha', password: 'alfa' }, BETA] },
    ]);
  });

  it('should remove a unit password when its field is emptied', async () => {
    const onChangeForces = renderScreen([BLUE]);

    await pressButton('Password set for Beta in BLUE FORCE');
    await fillField('Unit password', '');
    await pressButton('Done');

    expect(onChangeForces).toHaveBeenCalledWith([
      { ...BLUE, units: [ALPHA, { name: 'Beta', password: null }] },
    ]);
  });

  it('should keep a typed name when the sheet is dismissed', async () => {
    const onChangeForces = renderScreen([BLUE]);

    await pressButton('Rename Beta in BLUE FORCE');
    await fillField('Unit name', 'Recon');
    await pressButton('Dismiss');

    expect(onChangeForces).toHaveBeenCalledWith([
      { ...BLUE, units: [ALPHA, { name: 'Recon', password: 'bravo' }] },
    ]);
  });

  it('should discard a typed name on Cancel', async () => {
    const onChangeForces = renderScreen();

    await pressButton('Rename Beta in BLUE FORCE');
    await fillField('Unit name', 'Recon');
    await pressButton('Cancel');

    expect(screen.queryByLabelText('Unit name')).toBeNull();
    expect(onChangeForces).not.toHaveBeenCalled();
  });

  it('should ask before deleting a unit that has a password', async () => {
    const onChangeForces = renderScreen();

    await pressButton('Delete Beta in BLUE FORCE');

    expect(screen.getByText('Its password will be deleted too.')).toBeOnTheScreen();
    expect(onChangeForces).not.toHaveBeenCalled();
  });
});
