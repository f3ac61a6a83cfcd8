import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { RecyclingList } from './RecyclingList';

const buildList = (data) => (
  <RecyclingList data={data} renderItem={({ item }) => <Text>{item}</Text>} />
);

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('ignores a layout event that arrives after its row was removed', () => {
  jest.useFakeTimers();
  render(buildList(['first', 'second']));
  const handleLayout = findLayoutHandler(screen.getByText('second'));
  screen.rerender(buildList(['first']));

  expect(() => handleLayout({ nativeEvent: { layout: { width: 300, height: 80 } } })).not.toThrow();
});
