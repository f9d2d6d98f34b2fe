import {
  createLocation,
  FRANKFURT,
  LOCATIONS,
  NEW_YORK,
  PARIS,
  TOKYO,
  TORONTO,
} from '../../test/locations';
import { resolveSelection } from './location-selection';

function resolveFixtureSelection(inputs) {
  return resolveSelection({
    locations: LOCATIONS,
    selectedServerId: null,
    isEntitled: false,
    deviceCountryCode: 'US',
    ...inputs,
  });
}

describe('for a free user', () => {
  it('suggests the unlocked location with the lowest rank', () => {
    const locations = [
      FRANKFURT,
      createLocation('fr-lyon', { suggestedRank: 3 }),
      createLocation('gb-london', { suggestedRank: 1, premium: true }),
      createLocation('jp-osaka', { suggestedRank: 2 }),
    ];

    expect(resolveFixtureSelection({ locations }).suggested.id).toBe('jp-osaka');
  });

  it('suggests nothing when every location is premium', () => {
    expect(resolveFixtureSelection({ locations: [PARIS] }).suggested).toBeNull();
  });

  it('keeps a locked choice selected but not usable', () => {
    expect(resolveFixtureSelection({ selectedServerId: PARIS.id })).toMatchObject({
      selected: PARIS,
      usable: TORONTO,
    });
  });
});

describe('for a subscriber', () => {
  const idleParis = { ...PARIS, load: 20 };
  const locations = [TORONTO, NEW_YORK, FRANKFURT, idleParis, TOKYO];

  it.each([
    ['MX', NEW_YORK],
    ['PT', idleParis],
    ['IL', idleParis],
    ['AU', TOKYO],
  ])('suggests the lowest load in the region nearest to %s', (deviceCountryCode, expected) => {
    expect(
      resolveFixtureSelection({ locations, isEntitled: true, deviceCountryCode }).suggested,
    ).toBe(expected);
  });

  it('suggests the lowest load overall when the locale has no region', () => {
    expect(resolveFixtureSelection({ isEntitled: true, deviceCountryCode: null }).suggested).toBe(
      NEW_YORK,
    );
  });

  it('suggests the lowest load overall when the nearest region has no location', () => {
    expect(
      resolveFixtureSelection({ locations: [TOKYO, idleParis], isEntitled: true }).suggested,
    ).toBe(idleParis);
  });
});

it('falls back to the suggestion when the choice is no longer listed', () => {
  expect(resolveFixtureSelection({ selectedServerId: 'se-stockholm' })).toMatchObject({
    selected: TORONTO,
    isSelectionRemoved: true,
  });
});

it('reports no removal before a list has loaded', () => {
  expect(
    resolveFixtureSelection({ locations: [], selectedServerId: PARIS.id }).isSelectionRemoved,
  ).toBe(false);
});
