import { DAY_MS } from '@dentwright/domain/dates/durations.js';
import { renderHook } from '@testing-library/react-native';
import { startOfDay } from 'date-fns/startOfDay';
import { Provider } from 'react-redux';
import { useBusinessToday } from '../../../src/screens/shared/dates/useBusinessToday.js';
import { useLocalDayStart } from '../../../src/screens/shared/dates/useLocalDayStart.js';
import { ServicesContext } from '../../../src/services/ServicesContext.js';
import { createManualClock } from '../../support/manualClock.js';
import { startOfflineTestPhone } from '../../support/testPhone.js';

const SERVER_TIME_MS = Date.parse('2027-01-08T18:00:00Z');
const YEAR_MS = 365 * DAY_MS;

test.each([
  ['useBusinessToday', useBusinessToday, '2027-01-08'],
  ['useLocalDayStart', useLocalDayStart, startOfDay(SERVER_TIME_MS).getTime()],
])(
  "%s gives the server's day on a phone whose clock is a year behind",
  async (name, useDay, expected) => {
    const clock = createManualClock(() => SERVER_TIME_MS);
    const { services, store } = await startOfflineTestPhone({ clock });
    clock.setSkew(-YEAR_MS);

    const { result } = renderHook(useDay, {
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <Provider store={store}>{children}</Provider>
        </ServicesContext>
      ),
    });

    expect(result.current).toBe(expected);
  },
);
