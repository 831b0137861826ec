import { VEHICLE_SUBJECT_LABELS } from '@dentwright/domain/photos/vehicleSubjects.js';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { OptionSheet } from '../../components/OptionSheet.js';
import { useAnnouncement } from '../../components/useAnnouncement.js';
import { toOptions } from '../shared/forms/toOptions.js';

const SUBJECT_OPTIONS = toOptions(VEHICLE_SUBJECT_LABELS);

export function SubjectSelector({ subject, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const label = `Next photo: ${VEHICLE_SUBJECT_LABELS[subject]}`;
  useAnnouncement(label);

  return (
    <>
      <Button label={label} icon={ChevronsUpDown} variant="onBar" onPress={() => setIsOpen(true)} />
      <OptionSheet
        visible={isOpen}
        title="Next photo"
        options={SUBJECT_OPTIONS}
        value={subject}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
