import fc from 'fast-check';

import { formatCompactRupees, formatRupees, parseRupees } from './money';

describe('parseRupees', () => {
  test.each([
    ['1,00,000', 10_000_000],
    ['100,000', 10_000_000],
    ['4000.3', 400_030],
    [' ₹ 10,000.30 ', 1_000_030],
    ['Rs. 500/-', 50_000],
    ['INR 12', 1_200],
    ['0', 0],
  ])('reads %j as %i paise', (text, expectedPaise) => {
    expect(parseRupees(text)).toBe(expectedPaise);
  });

  test.each(['', '₹', '-5', '7,5', '45000,50', '1.234', '1,2345', '1e5', '1 000', '9'.repeat(20)])(
    'returns null for %j',
    (text) => {
      expect(parseRupees(text)).toBeNull();
    },
  );

  test('inverts formatRupees', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e13 }), (amountPaise) => {
        expect(parseRupees(formatRupees(amountPaise))).toBe(amountPaise);
      }),
      { seed: 1 },
    );
  });
});

test.each([
  [0, '₹0'],
  [5, '₹0.05'],
  [99_900, '₹999'],
  [400_030, '₹4,000.30'],
  [10_000_000, '₹1,00,000'],
  [12_345_678_900, '₹12,34,56,789'],
  [-150_000, '-₹1,500'],
])('formatRupees writes %i paise as %s', (amountPaise, expectedText) => {
  expect(formatRupees(amountPaise)).toBe(expectedText);
});

test.each([
  [9_999_900, '₹99,999'],
  [125_000_000, '₹12.50 L'],
  [999_999_900, '₹1.00 Cr'],
  [4_920_000_000, '₹4.92 Cr'],
])('formatCompactRupees writes %i paise as %s', (amountPaise, expectedText) => {
  expect(formatCompactRupees(amountPaise)).toBe(expectedText);
});
