const STALL_TIMEOUT_MS = 20_000;

/** Shows an upload's progress and Cancel in the dialog or page around `element`. */
export const showUploadProgress = (element, {fileName, onCancel}) => {
  const template = document.getElementById('upload-progress-template');
  const indicator = template.content.firstElementChild.cloneNode(true);
  const [label, progressBar, cancelButton] = indicator.children;
  cancelButton.addEventListener('click', onCancel);
  // The form around `element` may be inert while it is submitted.
  element.closest('.media-picker, dialog, main').append(indicator);

  const setLabel = text => {
    // A screen reader announces every assignment.
    if (label.textContent !== text) {
      label.textContent = text;
    }
  };

  let stallTimer;
  const setProgress = fraction => {
    clearTimeout(stallTimer);
    if (fraction === 1) {
      setLabel(
        `${fileName} is being processed, after any files ahead of it. Keep this page open.`,
      );
      progressBar.removeAttribute('value');
      return;
    }
    setLabel(`Uploading ${fileName}…`);
    progressBar.value = fraction;
    stallTimer = setTimeout(
      () =>
        setLabel(
          `The upload of ${fileName} has stalled. Wait, or cancel and try again.`,
        ),
      STALL_TIMEOUT_MS,
    );
  };

  const removeIndicator = () => {
    clearTimeout(stallTimer);
    indicator.remove();
  };

  setProgress(0);
  return {setProgress, removeIndicator};
};
