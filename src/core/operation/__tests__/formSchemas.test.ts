import { createForceSchema, createUnitSchema, operationDetailsSchema } from '../formSchemas';

describe('operationDetailsSchema', () => {
  it('should compare the passwords after normalizing both', () => {
    const details = {
      gameDay: null,
      name: 'Pine Ridge',
      password: 'caf\u00E9 ',
      repeatedPassword: 'cafe\u0301',
    };

    expect(operationDetailsSchema.safeParse(details).success).toBe(true);
  });

  it('should report a mismatch on the repeated password', () => {
    const details = {
      gameDay: null,
      name: 'Pine Ridge',
      password: 'pine',
      repeatedPassword: 'Pine',
    };

    expect(operationDetailsSchema.safeParse(details).error?.issues).toMatchObject([
      { path: ['repeatedPassword'], message: "The passwords don't match." },
    ]);
  });

  it('should report a mismatch while the name is invalid too', () => {
    const details = { gameDay: null, name: 'Op', password: 'pine', repeatedPassword: 'ridge' };

    expect(operationDetailsSchema.safeParse(details).error?.issues).toMatchObject([
      { path: ['name'] },
      { path: ['repeatedPassword'] },
    ]);
  });
});

describe('createForceSchema', () => {
  it.each([
    ['RED FORCE', ' red  force '],
    ['WEISS', 'Weiß'],
  ])('should treat %j and %j as the same name', (otherName, name) => {
    const result = createForceSchema([otherName]).safeParse({ name, color: '#1D63D8' });

    expect(result.error?.issues).toMatchObject([{ message: 'Another force has this name.' }]);
  });
});

describe('createUnitSchema', () => {
  it('should reject the name of another unit in the force', () => {
    const result = createUnitSchema(['Alpha']).safeParse({ name: 'alpha', password: '' });

    expect(result.error?.issues).toMatchObject([
      { message: 'Another unit in this force has this name.' },
    ]);
  });

  it('should accept a unit without a password', () => {
    expect(createUnitSchema(['Alpha']).parse({ name: 'Recon', password: '' })).toEqual({
      name: 'Recon',
      password: null,
    });
  });
});
