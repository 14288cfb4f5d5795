import { render, screen, userEvent } from '@testing-library/react-native';
import { searchPlaces } from '@/domain';
import { getPlaceList } from './placeList';
import { PlaceSuggestionList } from './PlaceSuggestionList';

function createList(text: string, onSelect = jest.fn()) {
  const suggestions = searchPlaces(getPlaceList(), text);
  return <PlaceSuggestionList suggestions={suggestions} onSelect={onSelect} />;
}

test('the list has one row for each suggestion', () => {
  render(createList('S'));
  expect(screen.getAllByRole('button')).toHaveLength(8);

  screen.rerender(createList('Stuttgart'));

  expect(screen.getAllByRole('button')).toHaveLength(2);
});

test('without suggestions, the section is hidden', () => {
  render(createList('zzqx'));

  expect(screen.queryByText('Search results')).toBeNull();
});

test('pressing a row selects its current suggestion', async () => {
  const onSelect = jest.fn();
  render(createList('S', onSelect));
  screen.rerender(createList('Stuttgart', onSelect));

  await userEvent.press(screen.getByText('Stuttgart'));

  expect(onSelect).toHaveBeenCalledWith(expect.objectContaining({ name: 'Stuttgart' }));
});
