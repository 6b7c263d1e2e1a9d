import { render, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { SectionList } from './SectionList';
import { Text } from './Text';

const ROW_HEIGHT = 64;
const VIEWPORT_HEIGHT = 844;

const renderItem = ({ id }) => <Text>{id}</Text>;

function NumberedList({ itemCount, ...props }) {
  const items = Array.from({ length: itemCount }, (_, index) => ({ id: `Item ${index}` }));
  return <SectionList sections={[{ id: 'all', items }]} renderItem={renderItem} {...props} />;
}

beforeEach(() => ScrollView.prototype.scrollTo.mockClear());

describe('SectionList', () => {
  it('fills the viewport of a long list', async () => {
    render(<NumberedList itemCount={1000} />);

    expect(await screen.findByText('Item 13')).toBeOnTheScreen();
  });

  it('mounts no row far beyond the viewport', async () => {
    render(<NumberedList itemCount={1000} />);

    await screen.findByText('Item 13');

    expect(screen.queryByText('Item 40')).toBeNull();
  });

  it('does not report the end of a long list while its first rows mount', async () => {
    const onEndReached = jest.fn();
    render(<NumberedList itemCount={100} onEndReached={onEndReached} />);

    await screen.findByText('Item 13');

    expect(onEndReached).not.toHaveBeenCalled();
  });

  it('reports the end of a list that fits the viewport', async () => {
    const onEndReached = jest.fn();

    render(<NumberedList itemCount={6} onEndReached={onEndReached} />);

    await waitFor(() => expect(onEndReached).toHaveBeenCalled());
  });

  it('centers a revealed item that arrives with many other rows', async () => {
    render(<NumberedList itemCount={2} />);

    screen.rerender(<NumberedList itemCount={100} revealedItemId="Item 50" />);

    await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalled());
    const [{ y }] = ScrollView.prototype.scrollTo.mock.lastCall;
    expect(y).toBe(50 * ROW_HEIGHT - VIEWPORT_HEIGHT / 2);
  });

  it('does not scroll to a revealed item again when the rows change', async () => {
    render(<NumberedList itemCount={100} revealedItemId="Item 50" />);
    await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalled());

    screen.rerender(<NumberedList itemCount={101} revealedItemId="Item 50" />);

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledTimes(1);
  });
});
