import { type ReactElement, useState } from 'react';

import { ActionButton } from '../../src/components/ui/ActionButton';
import { calendarDateSchema } from '../../src/domain/calendarDate';
import type { DatePickerProps } from '../../src/services/nativeViews';

export function BrowserDatePicker({
  label,
  value,
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  const [text, setText] = useState(value);
  return (
    <>
      <input
        type="date"
        className="date-input"
        aria-label={label}
        autoFocus
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
      <ActionButton
        label="Set date"
        variant="tonal"
        isCompact
        isDisabled={!calendarDateSchema.safeParse(text).success}
        onPress={() => {
          onChange(text);
          onClose();
        }}
      />
    </>
  );
}
