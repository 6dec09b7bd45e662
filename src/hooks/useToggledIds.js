import {useState} from 'react';

/** A set of selected or expanded IDs, in the order in which they were added. */
export const useToggledIds = (initialIds = []) => {
  const [ids, setIds] = useState(initialIds);
  return {
    ids,
    toggleId: id =>
      setIds(currentIds =>
        currentIds.includes(id)
          ? currentIds.filter(currentId => currentId !== id)
          : [...currentIds, id],
      ),
    clearIds: () => setIds([]),
  };
};
