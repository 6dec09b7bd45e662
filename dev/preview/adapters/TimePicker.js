const INPUT_STYLE = {
  margin: 32,
  border: 0,
  background: 'none',
  font: '36px Georgia',
};

const TimePicker = ({label, time, themeName, onChange}) => (
  <input
    type="time"
    aria-label={label}
    defaultValue={time}
    // The value is empty while the time is incomplete.
    onChange={({target}) => target.value && onChange(target.value)}
    style={{...INPUT_STYLE, colorScheme: themeName}}
  />
);

export default TimePicker;
