import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getTrailingRange, listDates } from '../../../domain/dates';
import { BarChart } from '../BarChart';
import { LineChart } from '../LineChart';

jest.useFakeTimers();

const chartProps = { summary: 'Summary', formatValue: value => `${value} units`, height: 180 };
const bars = [
  { title: 'Monday', value: 11_000 },
  { title: 'Tuesday', value: null },
];

function renderChart(chart) {
  render(<GestureHandlerRootView>{chart}</GestureHandlerRootView>);
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 330 } } });
}

function selectNextValue() {
  fireEvent(screen.getByRole('img'), 'accessibilityAction', {
    nativeEvent: { actionName: 'next' },
  });
}

function listTexts(pattern) {
  return screen.getAllByText(pattern).map(text => text.props.children);
}

describe('BarChart', () => {
  it('shows the value of the selected bar', () => {
    renderChart(<BarChart {...chartProps} bars={bars} />);

    selectNextValue();

    expect(screen.getByText('11000 units')).toBeOnTheScreen();
  });

  it('shows "No data" for an unknown value', () => {
    renderChart(<BarChart {...chartProps} bars={bars} />);

    selectNextValue();
    selectNextValue();

    expect(screen.getByText('No data')).toBeOnTheScreen();
  });

  it("leaves out a tick label that would overlap the goal's", () => {
    renderChart(<BarChart {...chartProps} bars={bars} goal={7500} />);

    expect(listTexts(/k$/)).toEqual(['4k', '12k', '7.5k']);
  });

  it('draws its axis without bars', () => {
    renderChart(<BarChart {...chartProps} bars={[]} />);

    expect(listTexts(/^\d+$/)).toEqual(['0', '1']);
  });
});

describe('LineChart', () => {
  function renderEqualValues(pointCount, referenceLine = undefined) {
    const range = getTrailingRange('2027-01-08', pointCount);
    const points = listDates(range).map(date => ({ date, value: 70 }));
    renderChart(
      <LineChart
        {...chartProps}
        color="weight"
        range={range}
        points={points}
        referenceLine={referenceLine}
      />,
    );
  }

  it.each([1, 2, 3650])('centres %p equal values on its axis', pointCount => {
    renderEqualValues(pointCount);

    expect(listTexts(/^\d+$/)).toEqual(['69', '70', '71']);
  });

  it('draws its axis without points', () => {
    renderEqualValues(0);

    expect(listTexts(/^\d+$/)).toEqual(['0', '1']);
  });

  it('extends its axis to the reference line', () => {
    renderEqualValues(2, { value: 65, color: 'primary' });

    expect(listTexts(/^\d+$/)).toEqual(['64', '66', '68', '70', '65']);
  });
});
