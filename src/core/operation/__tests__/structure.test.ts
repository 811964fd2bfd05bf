import {
  addForce,
  addUnit,
  changeForceColor,
  createDefaultStructure,
  fillEmptyForces,
  removeForce,
  removeUnit,
  updateForce,
  updateUnit,
} from '../structure';

const BLUE = { name: 'BLUE FORCE', color: '#1D63D8', units: [] };
const RED = { name: 'RED FORCE', color: '#CF2E2E', units: [] };

function buildUnits(...names: string[]) {
  return names.map((name) => ({ name, password: null }));
}

describe('createDefaultStructure', () => {
  it('should return a blue and a red force without units', () => {
    expect(createDefaultStructure()).toEqual([BLUE, RED]);
  });
});

describe('addForce', () => {
  it('should name the force after the first unused color', () => {
    expect(addForce([BLUE, RED])[2]).toEqual({ name: 'GREEN FORCE', color: '#1E7F45', units: [] });
  });

  it('should use a numbered name if another force has the name of the color', () => {
    expect(addForce([{ ...BLUE, name: 'Red Force' }])[1]).toEqual({ ...RED, name: 'FORCE 1' });
  });

  it('should not add a fifth force', () => {
    expect(addForce(addForce(addForce([BLUE, RED])))).toHaveLength(4);
  });
});

describe('updateForce', () => {
  it('should keep the units of the force', () => {
    const forces = [{ ...BLUE, units: buildUnits('Alpha') }, RED];

    expect(updateForce(forces, 0, { name: 'NATO', color: '#0B7A85' })).toEqual([
      { name: 'NATO', color: '#0B7A85', units: buildUnits('Alpha') },
      RED,
    ]);
  });
});

describe('removeForce', () => {
  it('should remove the force at the index', () => {
    expect(removeForce([BLUE, RED], 0)).toEqual([RED]);
  });

  it('should keep the last force', () => {
    expect(removeForce([RED], 0)).toEqual([RED]);
  });
});

describe('addUnit', () => {
  it('should suggest Alpha, then Beta', () => {
    expect(addUnit(addUnit([BLUE, RED], 1), 1)).toEqual([
      BLUE,
      { ...RED, units: buildUnits('Alpha', 'Beta') },
    ]);
  });

  it('should skip suggestions that are in use, ignoring case', () => {
    const forces = [{ ...BLUE, units: buildUnits('ALPHA', 'Gamma') }];

    expect(addUnit(forces, 0)[0]?.units).toEqual(buildUnits('ALPHA', 'Gamma', 'Beta'));
  });

  it('should not add a ninth unit', () => {
    const forces = [{ ...BLUE, units: buildUnits('1', '2', '3', '4', '5', '6', '7', '8') }];

    expect(addUnit(forces, 0)[0]?.units).toHaveLength(8);
  });
});

describe('updateUnit', () => {
  it('should change only the addressed unit', () => {
    const forces = [{ ...BLUE, units: buildUnits('Alpha', 'Beta') }];

    expect(updateUnit(forces, 0, 1, { name: 'Recon', password: 'pine' })[0]?.units).toEqual([
      { name: 'Alpha', password: null },
      { name: 'Recon', password: 'pine' },
    ]);
  });
});

describe('removeUnit', () => {
  it('should keep the unit of the same name in another force', () => {
    const forces = fillEmptyForces([BLUE, RED]);

    expect(removeUnit(forces, 0, 0)).toEqual([BLUE, { ...RED, units: buildUnits('Alpha') }]);
  });
});

describe('fillEmptyForces', () => {
  it('should add Alpha only to forces without units', () => {
    expect(fillEmptyForces([{ ...BLUE, units: buildUnits('Recon') }, RED])).toEqual([
      { ...BLUE, units: buildUnits('Recon') },
      { ...RED, units: buildUnits('Alpha') },
    ]);
  });
});

describe('changeForceColor', () => {
  const green = { hex: '#1E7F45', label: 'Green', defaultForceName: 'GREEN FORCE' };

  it('should rename a force that is named after its color', () => {
    expect(changeForceColor(BLUE, green)).toEqual({ name: 'GREEN FORCE', color: '#1E7F45' });
  });

  it('should keep a custom name', () => {
    expect(changeForceColor({ ...BLUE, name: 'NATO' }, green).name).toBe('NATO');
  });
});
