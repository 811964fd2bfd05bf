import { render, screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../tests/userActions';
import { GridReferenceSheet } from '../GridReferenceSheet';

function renderSheet() {
  const props = { ownPosition: { lat: 49.6, lng: 14.2 }, onSubmit: jest.fn(), onClose: jest.fn() };
  render(<GridReferenceSheet isVisible {...props} />);
  return props;
}

beforeEach(() => jest.useFakeTimers());

describe('GridReferenceSheet', () => {
  it('should preview the full reference, the distance and the assumed square', async () => {
    renderSheet();

    await fillField('MGRS reference', '42192 94765');

    expect(screen.getByTestId('grid-target-preview')).toHaveTextContent(
      '33U VQ 42192 94765' + '300 m' + '33U VQ assumed'
    );
  });

  it('should submit the referenced position', async () => {
    const { onSubmit } = renderSheet();
    await fillField('MGRS reference', '421 944');

    await pressButton('Set target');

    expect(onSubmit).toHaveBeenCalledWith({
      lat: expect.closeTo(49.599854, 5),
      lng: expect.closeTo(14.199416, 5),
    });
  });

  it('should be empty for the next reference after a submission', async () => {
    renderSheet();
    await fillField('MGRS reference', '421 944');

    await pressButton('Set target');

    expect(screen.getByLabelText('MGRS reference')).toHaveDisplayValue('');
  });

  it('should show no error while a reference is incomplete', async () => {
    renderSheet();

    await fillField('MGRS reference', '42194');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('should name the cause instead of submitting an invalid reference', async () => {
    const { onSubmit } = renderSheet();
    await fillField('MGRS reference', '42194');

    await pressButton('Set target');

    expect(screen.getByRole('alert')).toHaveTextContent(/This has 5/);
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it('should keep the text when it is closed and opened again', async () => {
    const props = renderSheet();
    await fillField('MGRS reference', '421');

    screen.rerender(<GridReferenceSheet isVisible={false} {...props} />);
    screen.rerender(<GridReferenceSheet isVisible {...props} />);

    expect(screen.getByLabelText('MGRS reference')).toHaveDisplayValue('421');
  });
});
