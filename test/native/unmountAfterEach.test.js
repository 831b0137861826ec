import { render } from '@testing-library/react-native';
import { useEffect, useState } from 'react';

/** Like the app while it syncs, it updates in any turn of the event loop. */
function BusyView() {
  const [turnCount, setTurnCount] = useState(0);
  useEffect(() => {
    const immediate = setImmediate(() => setTurnCount(turnCount + 1));
    return () => clearImmediate(immediate);
  }, [turnCount]);
  return null;
}

const consoleError = jest.spyOn(console, 'error');

// The warning would come after the test's body has ended.
afterAll(() => expect(consoleError).not.toHaveBeenCalled());

test('a view that is still busy when its test ends causes no act() warning', () => {
  render(<BusyView />);
});
