import { describe, expect, it } from 'vitest';
import { getDirection, getMagnitude } from './impact-bands.js';

describe('getDirection', () => {
  it.each([
    [-1, 'down'],
    [-0.99, 'flat'],
    [0.99, 'flat'],
    [1, 'up'],
  ])('classifies a change of %f as %s', (changePct, expectedDirection) => {
    expect(getDirection(changePct)).toBe(expectedDirection);
  });
});

describe('getMagnitude', () => {
  it.each([
    [-5, 'high'],
    [-4.99, 'medium'],
    [-2, 'medium'],
    [-1.99, 'low'],
    [1.99, 'low'],
    [2, 'medium'],
    [4.99, 'medium'],
    [5, 'high'],
  ])('classifies a change of %f as %s', (changePct, expectedMagnitude) => {
    expect(getMagnitude(changePct)).toBe(expectedMagnitude);
  });
});
