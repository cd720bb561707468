import { validateYupSchema, yupToFormErrors } from 'formik';
import {
  alertFormSchema,
  type AlertFormValues,
  calculatePresetPrice,
  changeAlertType,
  createAlertFormValues,
  toAlertInput,
  toggleSign,
} from './alert-form';

function buildValues(overrides: Partial<AlertFormValues>) {
  return { ...createAlertFormValues({ threshold: '1' }), ...overrides };
}

function validateValues(overrides: Partial<AlertFormValues>) {
  return validateYupSchema(buildValues(overrides), alertFormSchema).then(
    () => ({}),
    yupToFormErrors,
  );
}

describe('createAlertFormValues', () => {
  it('defaults to crosses', () => {
    expect(createAlertFormValues({}).operator).toBe('crosses');
  });

  it('starts a whale alert at $10M', () => {
    expect(createAlertFormValues({ type: 'whale' }).threshold).toBe('10000000');
  });
});

describe('changeAlertType', () => {
  it('keeps the coin', () => {
    expect(changeAlertType(buildValues({ coinId: 'solana' }), 'pct_move').coinId).toBe('solana');
  });

  it('drops a coin whose transfers are not tracked', () => {
    expect(changeAlertType(buildValues({ coinId: 'solana' }), 'whale').coinId).toBeNull();
  });

  it('keeps the threshold when the type is selected again', () => {
    expect(changeAlertType(buildValues({ threshold: '70' }), 'price_level').threshold).toBe('70');
  });
});

describe('alertFormSchema', () => {
  it.each([
    ['price_level', '0.00000001'],
    ['pct_move', '250%'],
    ['coin_sentiment', '−1'],
    ['fear_greed', '0'],
    ['fear_greed', '100'],
    ['whale', '$500,000'],
    ['breaking_news', ''],
  ] as const)('accepts a %s threshold of "%s"', async (type, threshold) => {
    expect(await validateValues({ type, threshold })).toEqual({});
  });

  it.each([
    ['price_level', '', 'Enter a number'],
    ['price_level', '60k', 'Use digits only, like 1250.50'],
    ['price_level', '0', 'Price must be above zero'],
    ['price_level', '1000000000000000', 'Use at most 15 digits before the decimal point'],
    ['price_level', '0.0000000000000000001', 'Use at most 18 decimal places'],
    ['pct_move', '-5', 'The move must be above 0%'],
    ['coin_sentiment', '-1.01', 'Enter a score from −1 to 1'],
    ['fear_greed', '101', 'Enter a level from 0 to 100'],
    ['whale', '499999', 'Enter at least $500,000'],
  ] as const)('rejects a %s threshold of "%s"', async (type, threshold, expected) => {
    expect(await validateValues({ type, threshold })).toEqual({ threshold: expected });
  });

  it('rejects a fall of 100%', async () => {
    const errors = await validateValues({ type: 'pct_move', operator: 'below', threshold: '100' });

    expect(errors).toEqual({ threshold: 'A fall must be less than 100%' });
  });

  it.each(['', '0', '1.5', '169'])('rejects a window of "%s" hours', async (windowHours) => {
    const errors = await validateValues({ type: 'pct_move', windowHours });

    expect(errors).toEqual({ windowHours: 'Enter whole hours from 1 to 168' });
  });
});

describe('toAlertInput', () => {
  const coinFields = { coinId: 'bitcoin', operator: 'crosses' };

  it.each([
    ['price_level', ' $2,950.50', { ...coinFields, threshold: '2950.5' }],
    ['pct_move', '2,5 %', { ...coinFields, threshold: '2.5', windowHours: 24 }],
    ['coin_sentiment', '-.15', { ...coinFields, threshold: '-0.15' }],
    ['fear_greed', '25', { operator: 'crosses', threshold: '25' }],
    ['whale', '10,000,000', { coinId: null, threshold: '10000000' }],
    ['breaking_news', '', { coinId: null }],
  ] as const)('sends only the fields of a %s alert', (type, threshold, expectedFields) => {
    const input = toAlertInput(buildValues({ type, threshold }));

    expect(input).toEqual({ type, repeat: 'once', ...expectedFields });
  });
});

describe('calculatePresetPrice', () => {
  it.each([
    ['61234.56', 5, '64300'],
    ['0.00001234', -10, '0.00001111'],
  ])('moves %s by %i percent to %s', (priceUsd, percent, expected) => {
    expect(calculatePresetPrice(priceUsd, percent).toFixed()).toBe(expected);
  });
});

describe('toggleSign', () => {
  it.each([
    ['0.2', '-0.2'],
    ['+0.2', '-0.2'],
    ['−0.2', '0.2'],
    ['', '-'],
  ])('turns "%s" into "%s"', (text, expected) => {
    expect(toggleSign(text)).toBe(expected);
  });
});
