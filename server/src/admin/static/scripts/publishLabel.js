// Swedish formats a time as "2027-06-08 09:00:00", which sorts like the field's value.
const getCurrentLocalTime = timeZone =>
  new Date().toLocaleString('sv', {timeZone}).replace(' ', 'T');

/** The Publish button reads "Schedule" while the entered time is in the future. */
export const setUpPublishLabel = label => {
  const {publishAt, timeZone} = label.closest('form').elements;
  const updateLabel = () => {
    const isFuture = publishAt.value > getCurrentLocalTime(timeZone.value);
    label.textContent = isFuture ? 'Schedule' : 'Publish';
  };
  publishAt.addEventListener('input', updateLabel);
  timeZone.addEventListener('input', updateLabel);
  updateLabel();
};
