/** An event with one listener. What is emitted without one waits for the next. */
export const createBufferedEvent = () => {
  const pendingValues = [];
  const bufferValue = value => pendingValues.push(value);
  let handleValue = bufferValue;

  return {
    emit: value => {
      handleValue(value);
    },
    subscribe: listener => {
      handleValue = listener;
      pendingValues.splice(0).forEach(value => listener(value));
      return () => {
        handleValue = bufferValue;
      };
    },
  };
};
