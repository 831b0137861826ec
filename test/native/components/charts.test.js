import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Rect } from 'react-native-svg';
import { BarChart } from '../../../src/components/charts/BarChart.js';
import { ColumnChart } from '../../../src/components/charts/ColumnChart.js';

const SERIES = [{ label: 'Invoiced', fieldName: 'cents', color: 'chartSoft' }];
const GROUPS = [
  { label: 'Hail', cents: 20_000 },
  { label: 'Route', cents: -10_000 },
];

test('a negative column extends down from the baseline of the positive ones', () => {
  render(<ColumnChart label="Chart" series={SERIES} groups={GROUPS} />);
  fireEvent(screen.getByLabelText('Chart'), 'layout', { nativeEvent: { layout: { width: 300 } } });
  const [positive, negative] = screen.UNSAFE_getAllByType(Rect).map(({ props }) => props);
  expect(negative.y).toBeCloseTo(positive.y + positive.height);
  expect(negative.height).toBeCloseTo(positive.height / 2);
});

test('a bar is read with its label and amount', () => {
  render(
    <View>
      <BarChart series={SERIES} groups={GROUPS} />
    </View>,
  );
  expect(screen.getByRole('img', { name: 'Hail: Invoiced $200.00' })).toBeOnTheScreen();
});
