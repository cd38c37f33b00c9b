import { useState } from 'react';
import { RecordSelectSheet } from '../RecordSelectSheet.js';
import { PressableField } from './PressableField.js';

/** Edits the id of one of `records`, a list that grows, through a searchable sheet. */
export function RecordSelectField({
  records,
  getSubtitle,
  value,
  onChange,
  isClearable,
  ...fieldProps
}) {
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(record) {
    setIsOpen(false);
    onChange(record.id);
  }

  return (
    <>
      <PressableField
        {...fieldProps}
        icon="chevron-down"
        text={records.find((record) => record.id === value)?.name}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      {isOpen && (
        <RecordSelectSheet
          title={fieldProps.label}
          records={records}
          selectedId={value}
          getSubtitle={getSubtitle}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
