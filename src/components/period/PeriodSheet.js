import {
  ALL_TIME,
  getPeriod,
  getRecentWeeks,
  isSamePeriod,
  RECENT_WEEK_COUNT,
} from '@dentwright/domain/dates/periods.js';
import { useState } from 'react';
import { OptionSheet } from '../OptionSheet.js';
import { DateRangeSheet } from './DateRangeSheet.js';

const CUSTOM_LABEL = 'Choose dates';

function listPresets(today, allowsAllTime) {
  return [
    { label: 'This week', period: getPeriod('week', today) },
    { label: 'This month', period: getPeriod('month', today) },
    { label: `Last ${RECENT_WEEK_COUNT} weeks`, period: getRecentWeeks(RECENT_WEEK_COUNT, today) },
    { label: 'This quarter', period: getPeriod('quarter', today) },
    { label: 'This year', period: getPeriod('year', today) },
    ...(allowsAllTime ? [{ label: 'All time', period: ALL_TIME }] : []),
  ];
}

export function PeriodSheet({ visible, period, today, allowsAllTime, onSelect, onClose }) {
  const [isEnteringDates, setIsEnteringDates] = useState(false);
  const presets = listPresets(today, allowsAllTime);
  const labels = [...presets.map(({ label }) => label), CUSTOM_LABEL];

  function selectOption(label) {
    if (label === CUSTOM_LABEL) setIsEnteringDates(true);
    else onSelect(presets.find((preset) => preset.label === label).period);
  }

  return (
    <>
      <OptionSheet
        visible={visible}
        title="Period"
        options={labels.map((label) => ({ value: label, label }))}
        value={presets.find((preset) => isSamePeriod(preset.period, period))?.label}
        onSelect={selectOption}
        onClose={onClose}
      />
      <DateRangeSheet
        visible={isEnteringDates}
        period={period.unit === 'all' ? getPeriod('month', today) : period}
        onSelect={onSelect}
        onClose={() => setIsEnteringDates(false)}
      />
    </>
  );
}
