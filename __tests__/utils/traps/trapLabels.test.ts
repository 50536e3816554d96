import { createLabelSequence, suggestLabel } from '@/utils/traps/trapLabels';

function createTraps(...labels: string[]) {
  return labels.map((label, index) => ({
    label,
    createdAt: new Date(2026, 0, index + 1).toISOString(),
  }));
}

describe('createLabelSequence', () => {
  it.each([
    ['T-08', ['T-08', 'T-09', 'T-10']],
    ['99', ['99', '100', '101']],
    ['B2-007', ['B2-007', 'B2-008', 'B2-009']],
    ['Bay 1 north', ['Bay 1 north', 'Bay 2 north', 'Bay 3 north']],
  ])('increments the last number of %s', (firstLabel, expected) => {
    expect(createLabelSequence(firstLabel, 3)).toEqual(expected);
  });
});

describe('suggestLabel', () => {
  it('starts a customer without traps at T-01', () => {
    expect(suggestLabel([])).toBe('T-01');
  });

  it('continues from the newest trap', () => {
    expect(suggestLabel(createTraps('T-09', 'G-02'))).toBe('G-03');
  });

  it('skips labels that are taken in another letter case', () => {
    expect(suggestLabel(createTraps('t-03', 'T-02'))).toBe('T-04');
  });

  it('ignores a newer label without a number', () => {
    expect(suggestLabel(createTraps('K-11', 'Cellar'))).toBe('K-12');
  });
});
