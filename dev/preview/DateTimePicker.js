import {DateTime} from 'luxon';
import {createPortal} from 'react-dom';

const openDialog = dialog => dialog?.showModal();

/** The browser's date or time input stands in for the native picker. */
const DateTimePicker = ({
  isVisible,
  mode,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}) => {
  if (!isVisible) {
    return null;
  }
  const dateTime = DateTime.fromJSDate(value);
  const parts = {date: dateTime.toISODate(), time: dateTime.toFormat('HH:mm')};

  const submitValue = event => {
    event.preventDefault();
    const {date, time} = {
      ...parts,
      [mode]: new FormData(event.target).get('value'),
    };
    onConfirm(DateTime.fromISO(`${date}T${time}`).toJSDate());
  };

  return createPortal(
    <dialog ref={openDialog} aria-label="Picker" onCancel={onCancel}>
      <form onSubmit={submitValue}>
        <input
          required
          name="value"
          aria-label="Picker value"
          type={mode}
          defaultValue={parts[mode]}
          min={
            mode === 'date' && minimumDate
              ? DateTime.fromJSDate(minimumDate).toISODate()
              : undefined
          }
        />
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
        <button>OK</button>
      </form>
    </dialog>,
    document.body,
  );
};

export default DateTimePicker;
