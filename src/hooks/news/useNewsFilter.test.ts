import { act, renderHook } from '@testing-library/react-native';
import { changeNewsFilter } from '@/stores/news-filter-store';
import { updateSessionUser, useSessionStore } from '@/stores/session-store';
import { buildPremiumUser, buildUser } from '../../../dev/fake-api/fixtures/account';
import { useDebouncedNewsFilter, useNewsFilter } from './useNewsFilter';

describe('useNewsFilter', () => {
  it('drops a premium filter when the plan lapses', () => {
    useSessionStore.setState({ user: buildPremiumUser() });
    changeNewsFilter({ minImpact: 'high' });
    const { result } = renderHook(useNewsFilter);

    act(() => updateSessionUser(buildUser()));

    expect(result.current.minImpact).toBeNull();
  });
});

describe('useDebouncedNewsFilter', () => {
  it.each([
    [299, ''],
    [300, 'etf'],
  ])('%i ms after a keystroke has the search text "%s"', (elapsedMs, expected) => {
    jest.useFakeTimers();
    const { result } = renderHook(useDebouncedNewsFilter);
    act(() => changeNewsFilter({ searchText: 'etf' }));

    act(() => jest.advanceTimersByTime(elapsedMs));

    expect(result.current.searchText).toBe(expected);
  });
});
