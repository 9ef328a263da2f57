import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { RecyclingList } from './RecyclingList';

function buildList(names) {
  return <RecyclingList data={names} keyExtractor={(name) => name} renderItem={({ item }) => <Text>{item}</Text>} />;
}

it('accepts a layout that was measured before the data shrank', () => {
  render(buildList(['Berlin', 'London', 'Tokyo']));
  const lastCell = screen.root.find(({ type, props }) => type === 'View' && props.index === 2);
  const { onLayout } = lastCell.props;

  screen.rerender(buildList(['Tokyo']));

  expect(() => act(() => onLayout({ nativeEvent: { layout: { width: 400, height: 100 } } }))).not.toThrow();
});
